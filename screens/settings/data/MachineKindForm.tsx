import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DeviceIcon } from '../../../components/DeviceIcon';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { MACHINE_KINDS } from '../../../domain/machine';
import { useFormatter } from '../../../hooks/useFormatter';
import type {
  MachineKindAnswer,
  MachineKindQuestion,
} from '../../../services/transfer/ActivityImporter';
import { getLocalDate } from '../../../utils/dates';
import { joinDetails } from '../../train/joinDetails';

interface MachineKindFormProps {
  question: MachineKindQuestion;
  onAnswer: (answer: MachineKindAnswer) => void;
}

export function MachineKindForm({ question, onAnswer }: MachineKindFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [appliesToRemaining, setAppliesToRemaining] = useState(false);
  const details = joinDetails([
    formatter.formatDate(getLocalDate(question.startedAtMs)),
    formatter.formatTime(question.startedAtMs),
    formatter.formatHoursAndMinutes(question.durationS),
  ]);

  return (
    <>
      <Banner icon="document-outline" title={question.fileName} message={details} />
      {question.hasMoreActivities && (
        <SwitchRow
          label={t('data.import.applyToRemaining')}
          description={t('data.import.applyToRemainingHint')}
          value={appliesToRemaining}
          onChange={setAppliesToRemaining}
        />
      )}
      {MACHINE_KINDS.map((machineKind) => (
        <ListRow
          key={machineKind}
          title={t(`deviceKinds.${machineKind}`)}
          leading={<DeviceIcon kind={machineKind} />}
          onPress={() => onAnswer({ machineKind, appliesToRemaining })}
        />
      ))}
      <Button
        variant="plain"
        label={t('data.import.skip')}
        onPress={() => onAnswer({ appliesToRemaining })}
      />
    </>
  );
}
