import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { SPACING } from '../../../context/theme';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useHasLiveSession } from '../../../hooks/useLiveSession';
import { useLocalMutation } from '../../../hooks/useLocalQuery';
import type { LibraryProgram } from '../../../services/programs/ProgramLibrary';
import { ProgramPreview } from './ProgramPreview';
import { SegmentList } from './SegmentList';
import { ThresholdPowerNotice } from './ThresholdPowerNotice';

interface ProgramSheetProps {
  program: LibraryProgram;
  onUse: () => void;
  onClose: () => void;
}

export function ProgramSheet({ program, onUse, onClose }: ProgramSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showConfirmation = useConfirmation();
  const { programLibrary } = useAccountServices();
  const hasLiveSession = useHasLiveSession();
  const isOwnProgram = program.templateId === undefined;

  const deletion = useLocalMutation(async () => {
    const isConfirmed = await showConfirmation({
      title: t('programs.deleteTitle', { name: program.name }),
      message: t('programs.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await programLibrary.deleteProgram(program.id);
  });

  function openEditor({ isDuplicate }: { isDuplicate: boolean }): void {
    onClose();
    navigation.navigate('ProgramEditor', { programId: program.id, isDuplicate });
  }

  return (
    <Sheet title={program.name} onClose={onClose}>
      <ProgramPreview blocks={program.blocks} chartHeight={96} />
      {hasLiveSession ? (
        <Banner title={t('programs.workoutOpen')} />
      ) : (
        <Button icon="play" label={t('programs.use')} onPress={onUse} />
      )}
      <View style={styles.actions}>
        {isOwnProgram && (
          <Button
            variant="outline"
            icon="create-outline"
            label={t('programs.edit')}
            onPress={() => openEditor({ isDuplicate: false })}
            style={styles.action}
          />
        )}
        <Button
          variant="outline"
          icon="copy-outline"
          label={t('programs.duplicate')}
          onPress={() => openEditor({ isDuplicate: true })}
          style={styles.action}
        />
      </View>
      <ThresholdPowerNotice program={program} />
      <SegmentList blocks={program.blocks} />
      {isOwnProgram && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('programs.delete')}
          onPress={deletion.mutate}
          style={styles.delete}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm },
  action: { flexGrow: 1 },
  delete: { marginTop: SPACING.sm },
});
