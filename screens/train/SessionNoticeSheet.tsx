import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { describeDuration, describeMainTotal } from './metricDisplay';
import { StatisticGrid } from './summary/StatisticGrid';

/** Tells a user on the tabs about a session that ended without a tap. */
export function SessionNoticeSheet(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isFocused = useIsFocused();
  const { recorder } = useAccountServices();
  const notice = useStore(recorder.store, (state) => state.notice);
  const continuation = useMutation({
    mutationFn: () => recorder.continueSession(),
    onSuccess: () => navigation.navigate('LiveSession'),
  });
  if (!notice || !isFocused) return null;

  const { session, reason, continueDeadlineMs } = notice;
  const canContinue = continueDeadlineMs !== undefined;

  function openSummary(): void {
    recorder.dismissNotice();
    navigation.navigate('SessionSummary', { sessionId: session.id });
  }

  return (
    <Sheet title={t(`sessionNotice.${reason}.title`)} onClose={() => recorder.dismissNotice()}>
      <AppText tone="secondaryText">{t(`sessionNotice.${reason}.message`)}</AppText>
      <Card title={t(`deviceKinds.${session.machineKind}`)}>
        <StatisticGrid
          quantities={[describeDuration(formatter, session), describeMainTotal(formatter, session)]}
        />
      </Card>
      {continuation.isError && reason === 'processDeath' && (
        <AppText role="alert" tone="danger">
          {t('sessionNotice.continueFailed')}
        </AppText>
      )}
      {canContinue && (
        <Button
          icon="play"
          label={t('sessionNotice.continue')}
          isLoading={continuation.isPending}
          onPress={continuation.mutate}
        />
      )}
      <Button
        variant={canContinue ? 'outline' : 'primary'}
        label={t('sessionNotice.viewSummary')}
        onPress={openSummary}
      />
    </Sheet>
  );
}
