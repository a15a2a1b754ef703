import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Season } from '@/domain/almanac';
import { SEASON_PALETTES } from '@/theme';

import { ARTWORK_HEIGHT, ARTWORK_WIDTH, drawSeasonPattern } from './seasonPatterns';

/** Fills its parent with the season's pattern, which fades towards the text at the lower left. */
export const SeasonArtwork = memo(function SeasonArtwork({ season }: { season: Season }) {
  const gradientId = useId();
  const { ground, pattern } = SEASON_PALETTES[season];
  const { rowPaths, isOpaque } = drawSeasonPattern(season);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.8" x2="1" y2="0.2">
            <Stop offset="0.25" stopColor={ground} stopOpacity={0.97} />
            <Stop offset="1" stopColor={ground} stopOpacity={0.45} />
          </LinearGradient>
        </Defs>
        <G stroke={pattern} strokeWidth={1.1} fill={isOpaque ? ground : 'none'}>
          {rowPaths.map((path, rowIndex) => (
            <Path key={rowIndex} d={path} />
          ))}
        </G>
        <Rect width={ARTWORK_WIDTH} height={ARTWORK_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
