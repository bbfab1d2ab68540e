import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LoadingIndicator } from '../../../components/LoadingIndicator';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeFileFailure } from './describeFileFailure';
import { RestorePreviewView } from './RestorePreviewView';

export function RestoreSheet(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { backupRestorer } = useAccountServices();
  const state = useStore(backupRestorer.store);
  const confirmation = useAction(() => backupRestorer.confirmRestore());
  const closeRestore = (): void => void backupRestorer.closeRestore();

  if (state.phase === 'idle') return null;
  return (
    <Sheet title={t('data.restore.action')} onClose={closeRestore}>
      {state.phase === 'validating' && (
        <>
          <LoadingIndicator />
          <AppText isCentered>{t('data.restore.validating')}</AppText>
        </>
      )}
      {state.phase === 'previewing' && (
        <RestorePreviewView
          preview={state.preview}
          onConfirm={confirmation.mutate}
          onClose={closeRestore}
        />
      )}
      {state.phase === 'merging' && (
        <>
          <AppText>{t('data.restore.merging')}</AppText>
          <ProgressBar label={t('data.restore.merging')} fraction={state.fraction} />
          <Button variant="outline" label={t('common.cancel')} onPress={closeRestore} />
        </>
      )}
      {state.phase === 'finished' && (
        <Banner
          icon="checkmark-circle"
          title={t('data.restore.finished')}
          message={state.arePreferencesSaved ? undefined : t('data.restore.preferencesUnsaved')}
        />
      )}
      {state.phase === 'failed' && (
        <Banner
          tone="danger"
          title={t('data.restore.failed')}
          message={describeFileFailure(state.failure, t, formatter)}
        />
      )}
      {(state.phase === 'finished' || state.phase === 'failed') && (
        <Button label={t('common.done')} onPress={closeRestore} />
      )}
    </Sheet>
  );
}
