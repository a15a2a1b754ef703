import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getBranchElement, getStemElement, type FourPillars } from '@/domain/fortune';
import { getBranch, getStem, type Pillar } from '@/domain/sexagenary';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';

import { ChartCell, gridStyles } from './ChartCell';
import { useChartScale } from './useChartScale';

const MIN_WIDTH = 236;
const COLUMN_HEIGHT = 196;
const PILLAR_KEYS = ['year', 'month', 'day', 'hour'] as const;

/** The day stem stands for the person, and is emphasised. */
function PillarCells({ pillar, isDayPillar }: { pillar: Pillar; isDayPillar: boolean }) {
  const { stems, branches } = useAlmanacTerms();
  const { elements } = useFortuneTexts().terms;
  const scale = useChartScale(MIN_WIDTH);
  const stem = getStem(pillar);
  const branch = getBranch(pillar);
  return (
    <>
      <ChartCell
        value={stems[stem].ruby}
        caption={elements[getStemElement(stem)].label}
        variant="headline"
        scale={scale}
        emphasis={isDayPillar ? 'strong' : 'normal'}
      />
      <ChartCell
        value={branches[branch].ruby}
        caption={elements[getBranchElement(branch)].label}
        variant="headline"
        scale={scale}
      />
    </>
  );
}

export function PillarColumns({ pillars }: { pillars: FourPillars }) {
  const { t } = useTranslation();
  const colors = useFortuneColors();
  const scale = useChartScale(MIN_WIDTH);
  return (
    <View style={gridStyles.row}>
      {PILLAR_KEYS.map((key) => {
        const pillar = pillars[key];
        return (
          <View
            key={key}
            style={[gridStyles.equalShare, gridStyles.column, { height: COLUMN_HEIGHT * scale }]}
          >
            <AppText variant="caption" color="textMuted" align="center" maxScale={scale}>
              {t(`fortune.chart.pillars.${key}`)}
            </AppText>
            {pillar === null ? (
              <ChartCell
                value="?"
                caption={t('fortune.chart.unknownHour')}
                variant="title"
                scale={scale}
                emphasis="faint"
                style={[styles.unknownPillar, { borderColor: colors.fortune }]}
              />
            ) : (
              <PillarCells pillar={pillar} isDayPillar={key === 'day'} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  unknownPillar: { borderWidth: 1, borderStyle: 'dashed' },
});
