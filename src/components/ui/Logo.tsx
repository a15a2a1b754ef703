import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { ColorToken } from '@/theme';

import { LOGO_MIST, LOGO_RING, LOGO_SIZE, LOGO_SUN } from './logoGeometry';

interface LogoProps {
  size: number;
  /** The colour behind the logo, which shows through the mist. */
  backgroundColor: ColorToken;
}

export function Logo({ size, backgroundColor }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Circle {...LOGO_SUN} fill={colors.accent} />
      <Path
        d={LOGO_MIST.path}
        stroke={colors[backgroundColor]}
        strokeWidth={LOGO_MIST.strokeWidth}
        strokeLinecap="round"
      />
      <Path
        d={LOGO_RING.path}
        stroke={colors.textMuted}
        strokeWidth={LOGO_RING.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
