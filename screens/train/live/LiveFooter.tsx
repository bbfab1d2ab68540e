import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import { SPACING } from '../../../context/theme';
import { hasControllableBelt } from '../../../domain/control/availability';
import { MIN_SESSION_DURATION_S } from '../../../domain/session/limits';
import { useAction } from '../../../hooks/useAction';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useConnection } from '../../../hooks/useConnection';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { BeltButton } from '../controls/BeltButton';
import { SpeedLimitNotice } from '../controls/SpeedLimitNotice';
import { StepperDock } from '../controls/StepperDock';

/** The controls that never need scrolling. A notice appears above them, so that none moves. */
export function LiveFooter(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showConfirmation = useConfirmation();
  const { recorder, workoutControls } = useAccountServices();
  const state = useLiveSession((live) => live.session.state);
  const isTooShort = useLiveSession((live) => live.session.durationS < MIN_SESSION_DURATION_S);
  const isStorageFailing = useLiveSession((live) => live.isStorageFailing);
  const hasBeltButton = useConnection(({ machine }) => hasControllableBelt(machine));
  const shape = hasBeltButton ? 'tile' : 'block';
  const hasEnded = state === 'ended' || state === 'discarded';
  const isPaused = state === 'paused';

  function togglePause(): void {
    haptics.playHaptic('change');
    if (isPaused) recorder.resumeSession();
    else void workoutControls.pauseWorkout();
  }

  async function confirmDiscard(): Promise<void> {
    // The pause stops a belt, which must not run on while the user reads the prompt.
    void workoutControls.pauseWorkout();
    const isConfirmed = await showConfirmation({
      title: t('live.shortWorkout.title'),
      message: t('live.shortWorkout.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('live.keepGoing'),
      isDestructive: true,
    });
    if (isConfirmed) await workoutControls.discardWorkout();
    else recorder.resumeSession();
  }

  const ending = useAction(async () => {
    haptics.playHaptic('change');
    if (isTooShort && !hasEnded) await confirmDiscard();
    else await workoutControls.endWorkout();
  });

  if (hasEnded && isStorageFailing) {
    return (
      <Button label={t('common.retry')} isLoading={ending.isPending} onPress={ending.mutate} />
    );
  }
  return (
    <>
      <SpeedLimitNotice />
      <StepperDock />
      <View style={styles.row}>
        {hasBeltButton && (
          <View style={styles.beltButton}>
            <BeltButton shape={shape} />
          </View>
        )}
        <Button
          variant={hasBeltButton ? 'outline' : 'primary'}
          shape={shape}
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? t('live.resume') : t('live.pause')}
          isDisabled={state === 'connecting' || ending.isPending}
          onPress={togglePause}
          style={styles.button}
        />
        <Button
          variant="outline"
          shape={shape}
          icon="flag"
          label={t('live.end')}
          isLoading={ending.isPending}
          onPress={ending.mutate}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  beltButton: { flex: 1.7 },
  button: { flex: 1, paddingHorizontal: 0 },
});
