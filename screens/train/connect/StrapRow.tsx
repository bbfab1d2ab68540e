import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceIcon } from '../../../components/DeviceIcon';
import { ListRow } from '../../../components/ListRow';
import { useConnection } from '../../../hooks/useConnection';
import { describeLink } from './describeLink';
import { StrapSheet } from './StrapSheet';

interface StrapRowProps {
  /** Controls that must stay within reach while the sheet covers the screen. */
  safetyControls?: ReactNode;
}

/** Shows the connected strap, or offers to add one. */
export function StrapRow({ safetyControls }: StrapRowProps): ReactElement {
  const { t } = useTranslation();
  const strap = useConnection((state) => state.strap);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={strap ? strap.device.name || t('deviceKinds.hrStrap') : t('connect.strap.add')}
        subtitle={strap ? describeLink(t, strap) : t('connect.strap.addHint')}
        leading={<DeviceIcon kind="hrStrap" size={28} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StrapSheet onClose={() => setIsSheetOpen(false)}>{safetyControls}</StrapSheet>
      )}
    </>
  );
}
