import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

/** The drawing in assets/glyph.svg, in the text colour. */
export function AppGlyph(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={72} height={72} viewBox="18 18 64 64">
      <Path
        d="M54 26H40a12 12 0 0 0 0 24H60a12 12 0 0 1 0 24H29"
        transform="translate(8.6 0) skewX(-10)"
        fill="none"
        stroke={colors.text}
        strokeWidth={12}
        strokeLinecap="round"
      />
      <Circle cx={75} cy={26} r={6.4} fill={colors.text} />
    </Svg>
  );
}
