import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { canCalibrate } from '../../../domain/control/availability';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';
import type { RootScreenProps } from '../../../navigation/types';
import type { CalibrationStep } from '../../../services/control/Calibration';
import { CalibrationSteps } from './CalibrationSteps';
import { ConsoleSpeedAnswers } from './ConsoleSpeedAnswers';
import { SpeedLimitNotice } from './SpeedLimitNotice';
import { StartBeltButton } from './StartBeltButton';
import { StopBeltButton } from './StopBeltButton';
import { StopWarning } from './StopWarning';

export function CalibrationScreen({ navigation }: RootScreenProps<'Calibration'>): ReactElement {
  const { t } = useTranslation();
  const { calibration } = useAccountServices().machineController;
  const step = useStore(calibration.store, (state) => state.step);
  const isBeltMoving = useControlState((state) => state.isBeltMoving);
  const isDone = step.name === 'done';
  useEffect(() => () => calibration.closeCalibration(), [calibration]);

  const footer = (
    <>
      {isDone && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      {!isDone && !isBeltMoving && (
        <StartBeltButton onStart={() => calibration.startCalibration()} />
      )}
      <StopBeltButton />
    </>
  );
  return (
    <Screen title={t('calibration.title')} hasBackButton footer={footer}>
      <StopWarning />
      <SpeedLimitNotice />
      <StepContent step={step} />
    </Screen>
  );
}

function StepContent({ step }: { step: CalibrationStep }): ReactElement {
  const { t } = useTranslation();
  const { calibration } = useAccountServices().machineController;
  const machine = useConnection((state) => state.machine);
  const mustStopFirst = useControlState((state) => state.isBeltMoving) && step.name === 'idle';

  if (step.name === 'done') {
    const message = t(
      `calibration.done.${step.doesInclineChangeSpeed ? 'withoutIncline' : 'message'}`,
    );
    return <EmptyState icon="checkmark" title={t('calibration.done.title')} message={message} />;
  }
  if (step.name === 'failed') {
    return (
      <EmptyState
        icon="alert"
        title={t('calibration.failed.title')}
        message={t(`calibration.failed.${step.failure}`)}
      />
    );
  }
  if (machine?.status !== 'connected' || !canCalibrate(machine)) {
    return (
      <EmptyState
        icon="bluetooth"
        title={t('calibration.disconnected.title')}
        message={t('calibration.disconnected.message')}
      />
    );
  }

  const instruction = mustStopFirst ? 'stopFirst' : 'stepOff';
  return (
    <>
      {step.name === 'question' ? (
        <Card aria-live="polite" title={t('controls.consoleSpeed.question')}>
          <AppText tone="secondaryText">{t('calibration.questionHint')}</AppText>
          <ConsoleSpeedAnswers
            rawSpeed={step.commandedSpeed}
            onAnswer={(unit) => calibration.answerQuestion(unit)}
          />
        </Card>
      ) : (
        <Banner
          icon="warning"
          title={t(`calibration.${instruction}.title`)}
          message={t(`calibration.${instruction}.message`)}
        />
      )}
      <CalibrationSteps machine={machine} currentName={step.name} />
      <AppText variant="label" tone="secondaryText" isCentered>
        {t('calibration.reason')}
      </AppText>
    </>
  );
}
