import { getCurrentMetrics } from '../../domain/session/metrics';
import { isMovingWhilePaused } from '../../domain/session/phases';
import { getSession, type RecordingState } from '../../domain/session/recordingState';
import { INSTANT_METRICS, type InstantMetric, type Sample } from '../../domain/session/types';
import { reuseIfEqual } from '../../utils/store';
import type { LiveSession } from './types';

/** Reuses each unchanged part of `previous`, so that a selector of that part causes no render. */
export function buildLiveSession(
  state: RecordingState,
  { recentSamples, isStorageFailing }: Pick<LiveSession, 'recentSamples' | 'isStorageFailing'>,
  previous: Partial<LiveSession> & Pick<LiveSession, 'reportedMetrics'>,
): LiveSession {
  const metrics = getCurrentMetrics(state);
  const reportedMetrics = INSTANT_METRICS.filter(
    (metric) => metrics[metric] !== undefined || previous.reportedMetrics.includes(metric),
  );
  return {
    session: reuseIfEqual(previous.session, getSession(state)),
    mode: state.mode,
    pauseReason: state.phase.name === 'paused' ? state.phase.reason : undefined,
    metrics: reuseIfEqual(previous.metrics, metrics),
    reportedMetrics: reuseIfEqual(previous.reportedMetrics, reportedMetrics),
    recentSamples,
    isMovingWhilePaused: isMovingWhilePaused(state),
    isStorageFailing,
  };
}

export function listReportedMetrics(samples: readonly Sample[]): InstantMetric[] {
  return INSTANT_METRICS.filter((metric) => samples.some((sample) => sample[metric] !== undefined));
}
