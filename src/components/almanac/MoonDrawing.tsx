import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

import { getMoonLitPath } from './getMoonLitPath';

const RADIUS = 50;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`;

interface MoonDrawingProps {
  /** 0 is new and 180 is full. */
  phaseDeg: number;
  size: number;
}

/** Decorative: the text beside it names the phase. */
export function MoonDrawing({ phaseDeg, size }: MoonDrawingProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {/* Slightly smaller, so that no dark fringe shows around the lit limb. */}
      <Circle r={RADIUS - 0.5} fill={colors.moonDark} />
      <Path d={getMoonLitPath(phaseDeg, RADIUS)} fill={colors.moonLit} />
    </Svg>
  );
}
