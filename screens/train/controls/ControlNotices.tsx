import type { ReactElement } from 'react';

import { ConsoleSpeedCard } from './ConsoleSpeedCard';
import { OverspeedWarning } from './OverspeedWarning';
import { SpeedLimitNotice } from './SpeedLimitNotice';
import { StopWarning } from './StopWarning';

/** For a screen other than Live Session that shows a running workout. */
export function ControlNotices(): ReactElement {
  return (
    <>
      <StopWarning />
      <OverspeedWarning />
      <SpeedLimitNotice />
      <ConsoleSpeedCard />
    </>
  );
}
