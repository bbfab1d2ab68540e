import moment from 'moment';

import { isWithinBounds, PLAUSIBLE_BOUNDS } from '../../bluetooth/plausibleValues';
import { convertCycleCount } from '../../domain/activity/cycles';
import { resampleActivity } from '../../domain/activity/resampleActivity';
import type { Activity, Timeline } from '../../domain/activity/types';
import type { MachineKind } from '../../domain/machine';
import type { Profile } from '../../domain/profile';
import { calculateSessionTotals } from '../../domain/session/totals';
import type { Sample, Session } from '../../domain/session/types';
import { getUtcOffsetMin, LOCAL_DATE_FORMAT } from '../../utils/dates';

interface ImportDetails {
  id: string;
  machineKind: MachineKind;
  profile: Profile;
}

export function buildImportedSession(
  activity: Activity,
  timeline: Timeline,
  { id, machineKind, profile }: ImportDetails,
): { session: Session; samples: Sample[] } {
  const { startedAtMs } = timeline;
  const { distanceM, kcal, utcOffsetMin = getUtcOffsetMin(startedAtMs) } = activity;
  const settings = { machineKind, profileMaxHr: profile.maxHr, profileWeightKg: profile.weightKg };
  const samples = resampleActivity(timeline, {
    machineKind,
    totalDistanceM: distanceM,
    isPlausible: (metric, value) => isWithinBounds(value, PLAUSIBLE_BOUNDS[machineKind][metric]),
  });
  const session: Session = {
    ...settings,
    ...calculateSessionTotals(samples, settings, { distanceM, kcal }),
    ...convertCycleCount(activity.cycleCount, machineKind),
    id,
    source: 'imported',
    state: 'ended',
    startedAtMs,
    utcOffsetMin,
    localDate: moment.utc(startedAtMs).add(utcOffsetMin, 'minutes').format(LOCAL_DATE_FORMAT),
    modesUsed: [],
    xp: 0,
    rivalsBeaten: 0,
    hcSyncState: 'off',
  };
  return { session, samples };
}
