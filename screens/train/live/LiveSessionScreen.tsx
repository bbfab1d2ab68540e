import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../../context/theme';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { StrapRow } from '../connect/StrapRow';
import { BeltButton } from '../controls/BeltButton';
import { ControlNotices } from '../controls/ControlNotices';
import { ControlsPanel } from '../controls/ControlsPanel';
import { ProgramProgress } from '../programs/ProgramProgress';
import { QuestView } from '../quest/QuestView';
import { DashboardView } from './DashboardView';
import { DiagramView } from './DiagramView';
import { LiveBanner } from './LiveBanner';
import { LiveFooter } from './LiveFooter';
import { LiveHeader } from './LiveHeader';
import { ModeSwitcher } from './ModeSwitcher';
import { useExitWithoutSession } from './useExitWithoutSession';
import { ZoneBand } from './ZoneBand';

const MODE_VIEWS = { dashboard: DashboardView, diagram: DiagramView, quest: QuestView };

/** Each part subscribes to its own values, so that a packet does not render this whole screen. */
export function LiveSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const mode = useLiveSession((live) => live.mode);
  const isWaitingForData = useLiveSession((live) => live.session.state === 'connecting');
  useExitWithoutSession();

  if (mode === undefined) return <Screen isScrollable={false}>{null}</Screen>;

  const ModeView = MODE_VIEWS[mode];
  // Momentum Quest cannot be played while its gauge is out of view.
  const isModeViewFirst = mode === 'quest';
  const statusCards = (
    <>
      <ProgramProgress />
      <ZoneBand />
    </>
  );

  return (
    <Screen isScrollable={false} footer={<LiveFooter />}>
      <LiveHeader />
      <LiveBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <ControlNotices />
        <ModeSwitcher selectedMode={mode} />
        {!isModeViewFirst && statusCards}
        {isWaitingForData ? (
          <EmptyState
            icon="walk"
            title={t('live.startMoving.title')}
            message={t('live.startMoving.message')}
          />
        ) : (
          <ModeView />
        )}
        {isModeViewFirst && statusCards}
        <ControlsPanel />
        <StrapRow safetyControls={<BeltButton />} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
});
