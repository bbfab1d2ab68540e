import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { SPACING } from '../../../context/theme';
import type { MachineKind } from '../../../domain/machine';
import { useConnection } from '../../../hooks/useConnection';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { TabScreenProps, TrainStackParamList } from '../../../navigation/types';
import type { LibraryProgram } from '../../../services/programs/ProgramLibrary';
import { MachineKindFilter } from './MachineKindFilter';
import { OwnProgramList } from './OwnProgramList';
import { ProgramImport } from './ProgramImport';
import { ProgramSheet } from './ProgramSheet';
import { SortableScrollView } from './SortableList';
import { TemplateList } from './TemplateList';

export function ProgramsScreen({
  navigation,
}: TabScreenProps<TrainStackParamList, 'Programs'>): ReactElement {
  const { t } = useTranslation();
  const { sessionLibrary } = useAccountServices();
  const isConnected = useConnection((state) => state.machine !== undefined);
  const lastKindQuery = useLocalQuery(
    ['lastMachineKind'],
    async () => (await sessionLibrary.getLatestSession())?.machineKind ?? 'treadmill',
  );

  return (
    <Screen title={t('programs.title')} hasBackButton isScrollable={false}>
      <QueryView query={lastKindQuery}>
        {(lastKind) => (
          <ProgramBrowser
            initialKind={lastKind}
            onUse={(programId) =>
              navigation.navigate(isConnected ? 'ModePicker' : 'ConnectMachine', { programId })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface ProgramBrowserProps {
  initialKind: MachineKind;
  onUse: (programId: string) => void;
}

function ProgramBrowser({ initialKind, onUse }: ProgramBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programLibrary } = useAccountServices();
  const [machineKind, setMachineKind] = useState(initialKind);
  const [openProgram, setOpenProgram] = useState<LibraryProgram>();
  // A modal would cover any screen that opens from it.
  const isFocused = useIsFocused();

  // The filter must not hide a program that was just created, edited or imported.
  useEffect(
    () =>
      programLibrary.savedPrograms.subscribe(({ machineKinds }) =>
        setMachineKind((kind) => (machineKinds.includes(kind) ? kind : (machineKinds[0] ?? kind))),
      ),
    [programLibrary],
  );

  function chooseProgram(programId: string): void {
    setOpenProgram(undefined);
    onUse(programId);
  }

  return (
    <>
      <MachineKindFilter value={machineKind} onChange={setMachineKind} />
      <SortableScrollView>
        <View style={styles.actions}>
          <Button
            icon="add"
            label={t('programs.create')}
            accessibilityLabel={t('programs.createLabel')}
            onPress={() => navigation.navigate('ProgramEditor', { machineKind })}
            style={styles.createButton}
          />
          <ProgramImport />
        </View>
        <OwnProgramList machineKind={machineKind} onSelect={setOpenProgram} />
        <Section title={t('programs.builtIn')}>
          <TemplateList machineKind={machineKind} onSelect={setOpenProgram} />
        </Section>
      </SortableScrollView>
      {openProgram && isFocused && (
        <ProgramSheet
          program={openProgram}
          onUse={() => chooseProgram(openProgram.id)}
          onClose={() => setOpenProgram(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  createButton: { flexGrow: 4 },
});
