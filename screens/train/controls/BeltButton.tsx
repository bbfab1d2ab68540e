import type { ReactElement } from 'react';

import type { ButtonProps } from '../../../components/Button';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { hasControllableBelt } from '../../../domain/control/availability';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';
import { StartBeltButton } from './StartBeltButton';
import { StopBeltButton } from './StopBeltButton';

export function BeltButton({ shape }: Pick<ButtonProps, 'shape'>): ReactElement | null {
  const { machineController } = useAccountServices();
  const isAvailable = useConnection((state) => hasControllableBelt(state.machine));
  const isBeltMoving = useControlState((state) => state.isBeltMoving);

  if (!isAvailable) return null;
  if (isBeltMoving) return <StopBeltButton shape={shape} />;
  return <StartBeltButton shape={shape} onStart={() => machineController.startBelt()} />;
}
