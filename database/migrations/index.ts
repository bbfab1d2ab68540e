import { CREATE_SESSIONS_SQL } from './001CreateSessions';
import { CREATE_DEVICES_SQL } from './002CreateDevices';
import { CREATE_BASELINES_SQL } from './003CreateBaselines';
import { CREATE_HEALTH_SQL } from './004CreateHealth';
import { CREATE_PROGRAMS_SQL } from './005CreatePrograms';
import { CREATE_BEST_EFFORTS_SQL } from './006CreateBestEfforts';

/** Entry n takes `user_version` from n to n + 1. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  CREATE_SESSIONS_SQL,
  CREATE_DEVICES_SQL,
  CREATE_BASELINES_SQL,
  CREATE_HEALTH_SQL,
  CREATE_PROGRAMS_SQL,
  CREATE_BEST_EFFORTS_SQL,
];
