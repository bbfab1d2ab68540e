import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';
import type { DeviceKind } from '../domain/device';

/** Side views on a 32 × 32 grid. Ionicons has no cardio machines. */
const ICON_PATHS: Record<DeviceKind, string> = {
  treadmill: 'M5.5 22h20a2.5 2.5 0 0 1 0 5h-20a2.5 2.5 0 0 1 0-5M25 22 22.5 9M20 9l6-4M23 13h-8',
  bike: 'M17 19a5 5 0 1 0 10 0a5 5 0 1 0-10 0M6 10h6M9 10l4 10h9L20 6h5M13 20l-4 8M22 20l2 8M5 28h23',
  rower:
    'M20 16a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0M3 20h18M5 20v5M25 21v4M8 16h5M21 13l-6-2M15 9v4M25 11.5 23 6h-2',
  elliptical:
    'M4 21a4 4 0 1 0 8 0a4 4 0 1 0-8 0M8 21l17 2-4-10-2-8M12 24h5l5-11 4-8M22 13v15M4 28h24',
  stepClimber: 'M23 28V9l3-4M23 12h-7M23 23l-9-5H8M23 23l-10 1H7M6 28h21',
  stairClimber: 'M4 28v-5h6v-5h6v-5h6l5 15zM7 16l10-9h7M24 4l-2 9',
  hrStrap:
    'M16 27C9 22 4 18 4 12.5A6.5 6.5 0 0 1 16 9a6.5 6.5 0 0 1 12 3.5C28 18 23 22 16 27M9 16h4l2-3 2.5 6 1.5-3h4',
};

interface DeviceIconProps {
  kind: DeviceKind;
  size?: number;
  color?: string;
}

export function DeviceIcon({ kind, size = 32, color }: DeviceIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path
        d={ICON_PATHS[kind]}
        fill="none"
        stroke={color ?? colors.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
