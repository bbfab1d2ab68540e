import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { StrapRow } from '../connect/StrapRow';
import { BeltButton } from '../controls/BeltButton';
import { ConsoleSpeedCard } from '../controls/ConsoleSpeedCard';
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
  const { colors } = useTheme();
  const mode = useLiveSession((live) => live.mode);
  const isWaitingForData = useLiveSession((live) => live.session.state === 'connecting');
  useExitWithoutSession();

  if (mode === undefined) return <Screen isScrollable={false}>{null}</Screen>;

  const ModeView = isWaitingForData ? StartMovingView : MODE_VIEWS[mode];
  return (
    <Screen isScrollable={false} footer={<LiveFooter />}>
      <LiveHeader />
      <LiveBanner />
      <ScrollView
        style={[styles.scrollView, { borderColor: colors.track }]}
        contentContainerStyle={styles.content}
      >
        <ModeSwitcher selectedMode={mode} />
        {/* Each view puts these cards where they do not push its main numbers out of view. */}
        <ModeView>
          <ConsoleSpeedCard />
          <ProgramProgress />
          <ZoneBand isHeartRateVisible={ModeView !== DiagramView} />
        </ModeView>
        <ControlsPanel />
        <StrapRow safetyControls={<BeltButton />} />
      </ScrollView>
    </Screen>
  );
}

function StartMovingView({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="walk"
        title={t('live.startMoving.title')}
        message={t('live.startMoving.message')}
      />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderBottomWidth: 1 },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingBottom: SPACING.md },
});
