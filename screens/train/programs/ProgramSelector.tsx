import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { useAccountServices } from '../../../context/AccountServicesContext';
import type { MachineKind } from '../../../domain/machine';
import { findEquivalentProgramId } from '../../../domain/programs/builtInPrograms';
import type { Program } from '../../../domain/programs/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { ProgramRow } from './ProgramRow';
import { describeProgram } from './programText';
import { TemplateList } from './TemplateList';
import { ThresholdPowerNotice } from './ThresholdPowerNotice';
import { useOwnPrograms } from './useOwnPrograms';

interface ProgramSelectorProps {
  machineKind: MachineKind;
  programId: string | undefined;
  onChange: (programId: string | undefined) => void;
}

/** The optional program of the session that is about to start. */
export function ProgramSelector({
  machineKind,
  programId,
  onChange,
}: ProgramSelectorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { programLibrary } = useAccountServices();
  const ownProgramsQuery = useOwnPrograms(machineKind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [wasChosenBeforeConnecting, setWasChosenBeforeConnecting] = useState(
    programId !== undefined,
  );
  const programs = [
    ...(ownProgramsQuery.data ?? []),
    ...programLibrary.listBuiltInPrograms(machineKind),
  ];
  const selectedProgram = programs.find(({ id }) => id === programId);
  const isForAnotherMachine =
    programId !== undefined && !selectedProgram && !ownProgramsQuery.isFetching;

  useEffect(() => {
    if (isForAnotherMachine) onChange(findEquivalentProgramId(programId, machineKind));
  }, [isForAnotherMachine, programId, machineKind, onChange]);

  function selectProgram(program: Program | undefined): void {
    setIsSheetOpen(false);
    setWasChosenBeforeConnecting(false);
    onChange(program?.id);
  }

  return (
    <>
      {selectedProgram ? (
        <>
          <ProgramRow
            program={selectedProgram}
            label={t('programs.selector.selected', {
              name: describeProgram(formatter, selectedProgram),
            })}
            onPress={() => setIsSheetOpen(true)}
          />
          <ThresholdPowerNotice program={selectedProgram} />
        </>
      ) : (
        <ListRow
          title={t('programs.selector.add')}
          subtitle={t(
            wasChosenBeforeConnecting && programId === undefined
              ? 'programs.selector.mismatch'
              : 'programs.selector.hint',
          )}
          leading={<Icon name="trending-up" size={28} />}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={t('programs.selector.title')} onClose={() => setIsSheetOpen(false)}>
          {selectedProgram && (
            <Button
              variant="outline"
              icon="close"
              label={t('programs.selector.none')}
              onPress={() => selectProgram(undefined)}
            />
          )}
          <QueryView query={ownProgramsQuery}>
            {(ownPrograms) =>
              ownPrograms.map((program) => (
                <ProgramRow
                  key={program.id}
                  program={program}
                  onPress={() => selectProgram(program)}
                />
              ))
            }
          </QueryView>
          <TemplateList machineKind={machineKind} onSelect={selectProgram} />
        </Sheet>
      )}
    </>
  );
}
