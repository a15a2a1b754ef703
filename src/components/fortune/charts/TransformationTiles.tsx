import { View } from 'react-native';

import { TRANSFORMATIONS, type TransformedStars } from '@/domain/fortune';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';

import { ChartCell, gridStyles } from './ChartCell';
import { useChartScale } from './useChartScale';

const MIN_WIDTH = 180;
const ROWS = [TRANSFORMATIONS.slice(0, 2), TRANSFORMATIONS.slice(2)];

/** All that a zi wei chart holds without a birth time. */
export function TransformationTiles({ stars }: { stars: TransformedStars }) {
  const { terms } = useFortuneTexts();
  const scale = useChartScale(MIN_WIDTH);
  return (
    <View style={gridStyles.column}>
      {ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={gridStyles.row}>
          {row.map((transformation) => {
            const star = terms.ziweiStars[stars[transformation]];
            return (
              <ChartCell
                key={transformation}
                heading={terms.transformations[transformation].label}
                value={star.ruby}
                caption={star.gloss && star.label}
                variant="title"
                scale={scale}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}
