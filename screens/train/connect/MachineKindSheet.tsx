import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { DeviceIcon } from '../../../components/DeviceIcon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { MACHINE_KINDS, type MachineKind } from '../../../domain/machine';

interface MachineKindSheetProps {
  onSelect: (machineKind: MachineKind) => void;
  onClose: () => void;
}

export function MachineKindSheet({ onSelect, onClose }: MachineKindSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('connect.kindQuestion.title')} onClose={onClose}>
      <AppText tone="secondaryText">{t('connect.kindQuestion.message')}</AppText>
      {MACHINE_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={t(`deviceKinds.${kind}`)}
          leading={<DeviceIcon kind={kind} />}
          onPress={() => onSelect(kind)}
        />
      ))}
    </Sheet>
  );
}
