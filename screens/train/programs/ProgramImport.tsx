import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { PROGRAM_LIMITS } from '../../../domain/programs/programSchema';
import { useLocalMutation } from '../../../hooks/useLocalQuery';

const MAX_DETAIL_LENGTH = 60;

/** The import button, and the sheet that names each rejected file with its cause. */
export function ProgramImport(): ReactElement {
  const { t } = useTranslation();
  const { programLibrary } = useAccountServices();
  const fileImport = useLocalMutation(async () => {
    const { importedCount, rejectedFiles } = await programLibrary.importPrograms();
    if (importedCount > 0)
      Toast.show({ type: 'success', text1: t('programs.import.done', { count: importedCount }) });
    return rejectedFiles;
  });
  const rejectedFiles = fileImport.data ?? [];

  return (
    <>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('programs.import.action')}
        isLoading={fileImport.isPending}
        onPress={fileImport.mutate}
        style={styles.button}
      />
      {rejectedFiles.length > 0 && (
        <Sheet title={t('programs.import.failed')} onClose={fileImport.reset}>
          {rejectedFiles.map(({ fileName, error }, index) => (
            <Banner
              key={index}
              tone="danger"
              title={fileName}
              message={t(`programs.import.reasons.${error.reason}`, {
                ...PROGRAM_LIMITS,
                detail: error.detail.slice(0, MAX_DETAIL_LENGTH),
              })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
