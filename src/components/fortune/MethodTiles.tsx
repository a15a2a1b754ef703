import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { FORTUNE_METHODS, type BirthSigns, type FortuneMethod } from '@/domain/fortune';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import type { Fortune } from '@/services/fortune';
import { SPACING } from '@/theme';

import { METHOD_ICONS } from './methodIcons';

/** At the default text size. Two tiles share a row from a screen width of 360. */
const MIN_TILE_WIDTH = 150;
const SINGLE_METHODS = FORTUNE_METHODS.filter((method) => method !== 'combined');

interface KeyValue {
  text: string;
  /** `text` then names what the profile lacks. */
  isMissing?: boolean;
}

function useKeyValues({ charts, inputs }: Fortune): Record<Exclude<FortuneMethod, 'combined'>, KeyValue> {
  const { t } = useTranslation();
  const { formatList } = useFormats();
  const { getPillarTerm } = useAlmanacTerms();
  const { terms, inputs: inputTexts } = useFortuneTexts();
  const dayPillar = getPillarTerm(inputs.fourPillars.dayPillar);
  const formatSigns = (signs: BirthSigns) =>
    inputTexts.joinAlternatives(signs.map((sign) => terms.signs[sign].label));

  const getNameValue = (): KeyValue => {
    const chart = charts.nameAnalysis;
    if (chart.kind === 'counted')
      return { text: t('fortune.keyValues.wholeTotal', { total: chart.totals.whole }) };
    return { text: t(`fortune.keyValues.${chart.kind}`), isMissing: true };
  };

  const getZiweiValue = (): KeyValue => {
    const stars = inputs.ziwei.lifePalaceStars;
    if (stars === undefined) return { text: t('fortune.keyValues.missingBirthTime'), isMissing: true };
    if (stars.length === 0) return { text: inputTexts.noMajorStar };
    return { text: formatList(stars.map((star) => terms.ziweiStars[star].label)) };
  };

  return {
    sun: { text: formatSigns(inputs.sun.sunSigns) },
    moon: { text: formatSigns(inputs.moon.moonSigns) },
    fourPillars: { text: dayPillar.gloss ?? dayPillar.label },
    numerology: { text: String(inputs.numerology.lifePathNumber) },
    sanmeigaku: { text: terms.mainStars[inputs.sanmeigaku.centerStar].label },
    nameAnalysis: getNameValue(),
    ziwei: getZiweiValue(),
  };
}

/** Every method but the combined one, each with its key value. */
export function MethodTiles({ fortune }: { fortune: Fortune }) {
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const colors = useFortuneColors();
  const { methods } = useFortuneTexts();
  const keyValues = useKeyValues(fortune);

  return (
    <View style={styles.tiles}>
      {SINGLE_METHODS.map((method) => {
        const title = methods[method].title.label;
        const { text, isMissing } = keyValues[method];
        return (
          <PressableCard
            key={method}
            label={`${title}, ${text}`}
            backgroundColor={colors.fortuneSurface}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
            onPress={() => navigation.navigate('FortuneReading', { method })}
          >
            <View style={styles.heading}>
              <Icon name={METHOD_ICONS[method]} size={18} color={colors.fortune} />
              <AppText variant="caption" color="textMuted" style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText variant={isMissing ? 'caption' : 'term'} color={isMissing ? colors.fortune : 'text'}>
              {text}
            </AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.gap, gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
