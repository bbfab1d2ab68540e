import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { ImportResults } from './ImportResults';
import { MachineKindForm } from './MachineKindForm';

export function ImportSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { activityImporter } = useAccountServices();
  const state = useStore(activityImporter.store);
  const closeImport = (): void => activityImporter.closeImport();

  if (state.phase === 'idle') return null;
  if (state.phase === 'finished') {
    return (
      <Sheet title={t('data.import.action')} onClose={closeImport}>
        {state.isCancelled && <AppText>{t('data.import.stopped')}</AppText>}
        <ImportResults results={state.results} />
        <Button label={t('common.done')} onPress={closeImport} />
      </Sheet>
    );
  }
  if (state.question) {
    return (
      <Sheet title={t('data.import.question')} onClose={closeImport}>
        <MachineKindForm
          question={state.question}
          onAnswer={(answer) => activityImporter.answerQuestion(answer)}
        />
      </Sheet>
    );
  }
  const progressLabel = t('data.import.progress', { fileName: state.fileName });
  return (
    <Sheet title={t('data.import.action')} onClose={closeImport}>
      <AppText numberOfLines={1} ellipsizeMode="middle">
        {progressLabel}
      </AppText>
      <ProgressBar label={progressLabel} fraction={state.fraction} />
      <Button variant="outline" label={t('data.import.stop')} onPress={closeImport} />
    </Sheet>
  );
}
