import { isDataSpeedUnitUnknown } from '../../domain/control/availability';
import type { Unsubscribe } from '../../utils/Emitter';
import type { ConnectionManager } from '../devices/types';
import type { SessionRecorder } from '../session/types';

interface SpeedQuestionOptions {
  connectionManager: Pick<ConnectionManager, 'store' | 'updateDevice'>;
  recorder: Pick<SessionRecorder, 'events'>;
}

/** Limits "Which speed does the console show?" to a machine's first saved session with a speed. */
export function dismissUnansweredSpeedQuestion({
  connectionManager,
  recorder,
}: SpeedQuestionOptions): Unsubscribe {
  let isQuestionShown = false;
  return recorder.events.subscribe((event) => {
    if (event.type === 'opened') {
      const { machine } = connectionManager.store.getState();
      isQuestionShown = machine !== undefined && isDataSpeedUnitUnknown(machine);
    }
    if (event.type !== 'closed' || !isQuestionShown) return;
    const { state, avgSpeedKmh, deviceId } = event.session;
    if (state !== 'ended' || avgSpeedKmh === undefined || deviceId === undefined) return;
    // After a failed write, the next session asks again.
    connectionManager
      .updateDevice(deviceId, { isDataSpeedUnitConfirmed: true })
      .catch(() => undefined);
  });
}
