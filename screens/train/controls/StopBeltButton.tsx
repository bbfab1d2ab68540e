import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/Button';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import { useControlState } from '../../../hooks/useControlState';

/** It is never disabled, so that a second tap repeats a stop that the machine missed. */
export function StopBeltButton({ shape }: Pick<ButtonProps, 'shape'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { machineController } = useAccountServices();
  const isBeltMoving = useControlState((state) => state.isBeltMoving);

  function stopBelt(): void {
    void machineController.stopBelt();
    haptics.playHaptic('change');
  }

  return (
    <Button
      variant={isBeltMoving ? 'danger' : 'dangerOutline'}
      shape={shape}
      icon="stop"
      label={t('controls.stopBelt')}
      onPress={stopBelt}
    />
  );
}
