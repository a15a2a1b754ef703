import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SanmeigakuChart } from '@/domain/fortune';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { stripRuby } from '@/locales/ruby';
import type { Term } from '@/types/term';

import { ChartCell, gridStyles, type CellEmphasis } from './ChartCell';
import { useChartScale } from './useChartScale';

const MIN_WIDTHS = { compact: 150, full: 236 };

type MainPosition = keyof SanmeigakuChart['mainStars'];
type SubordinatePosition = keyof SanmeigakuChart['subordinateStars'];

interface SanmeigakuGridProps {
  chart: SanmeigakuChart;
  /** The stars' kanji alone. */
  isCompact?: boolean;
}

export function SanmeigakuGrid({ chart, isCompact }: SanmeigakuGridProps) {
  const { t } = useTranslation();
  const { terms } = useFortuneTexts();
  const scale = useChartScale(MIN_WIDTHS[isCompact ? 'compact' : 'full']);

  const renderStar = (position: MainPosition | SubordinatePosition, star: Term, emphasis: CellEmphasis) =>
    isCompact ? (
      <ChartCell value={stripRuby(star.ruby)} variant="smallTerm" emphasis={emphasis} scale={scale} />
    ) : (
      <ChartCell
        heading={t(`fortune.chart.positions.${position}`)}
        value={star.ruby}
        caption={star.gloss && star.label}
        emphasis={emphasis}
        scale={scale}
      />
    );
  const renderMainStar = (position: MainPosition) =>
    renderStar(
      position,
      terms.mainStars[chart.mainStars[position]],
      position === 'center' ? 'strong' : 'normal',
    );
  const renderSubordinateStar = (position: SubordinatePosition) =>
    renderStar(position, terms.subordinateStars[chart.subordinateStars[position]], 'faint');

  return (
    <View style={gridStyles.column}>
      <View style={gridStyles.row}>
        <View style={gridStyles.equalShare} />
        {renderMainStar('north')}
        {renderSubordinateStar('youth')}
      </View>
      <View style={gridStyles.row}>
        {renderMainStar('west')}
        {renderMainStar('center')}
        {renderMainStar('east')}
      </View>
      <View style={gridStyles.row}>
        {renderSubordinateStar('oldAge')}
        {renderMainStar('south')}
        {renderSubordinateStar('middleAge')}
      </View>
    </View>
  );
}
