import type { UseQueryResult } from '@tanstack/react-query';

import { useAccountServices } from '../../../context/AccountServicesContext';
import type { MachineKind } from '../../../domain/machine';
import type { Program } from '../../../domain/programs/types';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

export function useOwnPrograms(machineKind: MachineKind): UseQueryResult<Program[]> {
  const { programLibrary } = useAccountServices();
  return useLocalQuery(
    ['ownPrograms', machineKind],
    () => programLibrary.listOwnPrograms(machineKind),
    { keepsPreviousData: true },
  );
}
