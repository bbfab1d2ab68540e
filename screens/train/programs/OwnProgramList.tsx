import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { useAccountServices } from '../../../context/AccountServicesContext';
import type { MachineKind } from '../../../domain/machine';
import type { Program } from '../../../domain/programs/types';
import { useLocalMutation } from '../../../hooks/useLocalQuery';
import { ProgramRow } from './ProgramRow';
import { SortableList } from './SortableList';
import { useOwnPrograms } from './useOwnPrograms';

interface OwnProgramListProps {
  machineKind: MachineKind;
  onSelect: (program: Program) => void;
}

export function OwnProgramList({ machineKind, onSelect }: OwnProgramListProps): ReactElement {
  const { t } = useTranslation();
  const { programLibrary } = useAccountServices();
  const query = useOwnPrograms(machineKind);
  const reordering = useLocalMutation((programs: Program[]) =>
    programLibrary.reorderPrograms(programs.map(({ id }) => id)),
  );

  return (
    <QueryView query={query}>
      {(programs) =>
        programs.length > 0 && (
          <Section title={t('programs.own')}>
            <SortableList
              items={programs}
              getKey={({ id }) => id}
              getName={({ name }) => name}
              onReorder={reordering.mutate}
              renderItem={(program, handle) => (
                <ProgramRow program={program} handle={handle} onPress={() => onSelect(program)} />
              )}
            />
          </Section>
        )
      }
    </QueryView>
  );
}
