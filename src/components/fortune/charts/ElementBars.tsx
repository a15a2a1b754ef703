import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FIVE_ELEMENTS, type ElementCounts } from '@/domain/fortune';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';

import { useChartScale } from './useChartScale';

const MIN_WIDTH = 180;
const EMPTY_BAR_HEIGHT = 3;
const BAR_SIZES = { compact: { width: 14, maxHeight: 96 }, full: { width: 28, maxHeight: 64 } };

interface ElementBarsProps {
  counts: ElementCounts;
  /** Narrow bars, labelled with kanji alone. */
  isCompact?: boolean;
}

export function ElementBars({ counts, isCompact }: ElementBarsProps) {
  const colors = useFortuneColors();
  const scale = useChartScale(MIN_WIDTH);
  const { terms, inputs } = useFortuneTexts();
  const { width, maxHeight } = BAR_SIZES[isCompact ? 'compact' : 'full'];
  const maxCount = Math.max(...Object.values(counts));
  const label = inputs.joinCounts(
    FIVE_ELEMENTS.map((element) => inputs.formatElementCount(terms.elements[element], counts[element])),
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {FIVE_ELEMENTS.map((element) => {
        const count = counts[element];
        const { gloss } = terms.elements[element];
        const height = Math.max(EMPTY_BAR_HEIGHT, (count / maxCount) * maxHeight);
        const backgroundColor = count === 0 ? colors.fortuneRaised : colors.fortune;
        return (
          <View key={element} style={styles.column}>
            <AppText variant="small" color="textMuted" maxScale={scale}>
              {count}
            </AppText>
            <View style={[styles.bar, { width, height, backgroundColor }]} />
            <AppText variant="smallTerm" maxScale={scale}>
              {element}
            </AppText>
            {!isCompact && gloss !== undefined && (
              <AppText variant="small" color="textMuted" maxScale={scale}>
                {gloss}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { borderRadius: 6 },
});
