import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import Toast from 'react-native-toast-message';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceButton } from '../../../components/ChoiceButton';
import { Field } from '../../../components/Field';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { CONTENT_COLUMN, SPACING } from '../../../context/theme';
import { MACHINE_KINDS } from '../../../domain/machine';
import { restrictBlocks, toggleMachineKind } from '../../../domain/programs/machineTargets';
import { createDraftBlock } from '../../../domain/programs/programDraft';
import {
  findProgramProblem,
  PROGRAM_LIMITS,
  programNameSchema,
  type ProgramDefinition,
} from '../../../domain/programs/programSchema';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLocalMutation } from '../../../hooks/useLocalQuery';
import { BlockListEditor } from './BlockListEditor';
import { ProgramPreview } from './ProgramPreview';
import { SortableScrollView } from './SortableList';

interface ProgramEditorProps {
  initialProgram: ProgramDefinition;
  /** The program to replace. Without it, saving adds a program. */
  programId?: string;
}

export function ProgramEditor({ initialProgram, programId }: ProgramEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programLibrary } = useAccountServices();
  const nameInputRef = useRef<TextInput>(null);
  const [name, setName] = useState(initialProgram.name);
  const [machineKinds, setMachineKinds] = useState(initialProgram.machineKinds);
  const [draftBlocks, setDraftBlocks] = useState(() => initialProgram.blocks.map(createDraftBlock));
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const program = { name, machineKinds, blocks: restrictBlocks(draftBlocks, machineKinds) };
  const [initialJson] = useState(() => JSON.stringify(program));
  const isNameValid = programNameSchema.safeParse(name).success;
  const problem = findProgramProblem(program);

  const save = useLocalMutation(async () => {
    await programLibrary.saveProgram(program, programId);
    Toast.show({ type: 'success', text1: t('programs.editor.saved') });
  });
  useDiscardGuard(!save.isSuccess && JSON.stringify(program) !== initialJson);
  // This runs after the render that lifts the guard.
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  function submitProgram(): void {
    setWasSubmitted(true);
    if (isNameValid) save.mutate();
    else nameInputRef.current?.focus();
  }

  return (
    <Screen
      title={t(programId === undefined ? 'programs.editor.newTitle' : 'programs.editor.editTitle')}
      hasBackButton
      isScrollable={false}
      footer={
        <>
          {problem && (
            <AppText variant="label" tone="danger" role="alert" aria-live="polite" isCentered>
              {t(`programs.problems.${problem}`, PROGRAM_LIMITS)}
            </AppText>
          )}
          <Button
            label={t('common.save')}
            isDisabled={problem !== undefined}
            isLoading={save.isPending || save.isSuccess}
            onPress={submitProgram}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <ProgramPreview blocks={program.blocks} chartHeight={56} />
      </View>
      <SortableScrollView>
        <TextField
          ref={nameInputRef}
          label={t('programs.editor.name')}
          value={name}
          onChangeText={setName}
          returnKeyType="done"
          error={
            wasSubmitted && !isNameValid
              ? t('programs.editor.invalidName', PROGRAM_LIMITS)
              : undefined
          }
        />
        <Field label={t('programs.editor.machines')}>
          <View role="group" aria-label={t('programs.editor.machines')} style={styles.machines}>
            {MACHINE_KINDS.map((kind) => (
              <ChoiceButton
                key={kind}
                role="checkbox"
                label={t(`deviceKinds.${kind}`)}
                isSelected={machineKinds.includes(kind)}
                onPress={() => setMachineKinds(toggleMachineKind(machineKinds, kind))}
              />
            ))}
          </View>
        </Field>
        <BlockListEditor
          blocks={draftBlocks}
          machineKinds={machineKinds}
          onChange={setDraftBlocks}
        />
      </SortableScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
  machines: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
