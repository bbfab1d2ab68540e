import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { createStarterProgram } from '../../../domain/programs/programDraft';
import type { RootScreenProps } from '../../../navigation/types';
import { ProgramEditor } from './ProgramEditor';

export function ProgramEditorScreen({ route }: RootScreenProps<'ProgramEditor'>): ReactElement {
  return 'programId' in route.params ? (
    <StoredProgramEditor {...route.params} />
  ) : (
    <ProgramEditor initialProgram={createStarterProgram(route.params.machineKind)} />
  );
}

function StoredProgramEditor({
  programId,
  isDuplicate = false,
}: {
  programId: string;
  isDuplicate?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { programLibrary } = useAccountServices();
  // The editor copies its program once, so it must never start from a cached, older version.
  const query = useQuery({
    queryKey: ['editedProgram', useId()],
    queryFn: async () => (await programLibrary.getProgram(programId)) ?? null,
    gcTime: 0,
  });
  const program = query.data;

  if (!program) {
    return (
      <Screen title={t('programs.editor.editTitle')} hasBackButton>
        <QueryView query={query}>
          {() => <EmptyState icon="alert-circle-outline" title={t('programs.editor.missing')} />}
        </QueryView>
      </Screen>
    );
  }
  return isDuplicate ? (
    <ProgramEditor
      initialProgram={{ ...program, name: t('programs.editor.copyName', { name: program.name }) }}
    />
  ) : (
    <ProgramEditor initialProgram={program} programId={programId} />
  );
}
