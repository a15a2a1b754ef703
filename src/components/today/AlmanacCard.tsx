import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayMarkTag } from '@/components/almanac/DayMarkTag';
import { MoonDrawing } from '@/components/almanac/MoonDrawing';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { RubyText } from '@/components/ui/RubyText';
import { Tag, TagGroup } from '@/components/ui/Tag';
import { TermText } from '@/components/ui/TermText';
import { useTheme } from '@/context/ThemeContext';
import { getCurrentMicroseason, getCurrentSolarTerm, getMoon, type CalendarDay } from '@/domain/almanac';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { SPACING } from '@/theme';
import type { Term } from '@/types/term';

import { SkyValueText } from './SkyValueText';
import { useSkyValues } from './useSkyValues';

/** Above this text scale, the card's rows become columns. */
const MAX_ROW_FONT_SCALE = 1.15;

/** In English the translation stands alone, because the card has no room for the kanji as well. */
function getCompactText({ gloss, ruby }: Term): string {
  return gloss ?? ruby;
}

/** The start of a solar term, and the doyō and hassen periods with their exempt days. */
function usePeriodLabels(day: CalendarDay): string[] {
  const { t } = useTranslation();
  const { categories, solarTerms } = useAlmanacTerms();
  const labels: string[] = [];
  if (day.solarTerm) labels.push(t('today.solarTermStart', { term: solarTerms[day.solarTerm].label }));
  if (day.isDoyo) labels.push(categories[day.isDoyoMabi ? 'doyoMabi' : 'doyo'].label);
  if (day.isHassen) labels.push(categories[day.isHassenMabi ? 'hassenMabi' : 'hassen'].label);
  return labels;
}

export function AlmanacCard({ calendarDay }: { calendarDay: CalendarDay }) {
  const { date, flags } = calendarDay;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useAlmanacTerms();
  const isStacked = useTheme().fontScale > MAX_ROW_FONT_SCALE;
  const periodLabels = usePeriodLabels(calendarDay);
  const { mercury, voidOfCourse } = useSkyValues(date);
  const moon = useMemo(() => getMoon(date), [date]);
  const solarTerm = terms.solarTerms[useMemo(() => getCurrentSolarTerm(date).id, [date])];
  const microseason = terms.getMicroseasonTerm(useMemo(() => getCurrentMicroseason(date).index, [date]));

  const dayPillar = terms.getPillarTerm(calendarDay.dayPillar);
  const moonPhase = terms.moonPhases[moon.phase].label;
  const moonAge = { label: terms.categories.moonAge.label, text: moon.ageDays.toFixed(1) };
  const lunarDate = t('today.lunarDate', { date: terms.getLunarDateTerm(calendarDay).label.toLowerCase() });
  const accessibilityLabel = [
    t('today.almanac'),
    solarTerm.label,
    microseason.label,
    lunarDate,
    terms.rokuyo[calendarDay.rokuyo].label,
    dayPillar.label,
    ...flags.map((flag) => terms.flags[flag].label),
    ...periodLabels,
    moonPhase,
    ...[moonAge, mercury, voidOfCourse].flatMap(({ label, text }) => (text ? `${label} ${text}` : [])),
  ].join(', ');

  return (
    <PressableCard label={accessibilityLabel} onPress={() => navigation.navigate('DayDetail', { date })}>
      <View style={isStacked ? styles.column : styles.row}>
        <View style={[styles.terms, !isStacked && styles.flexible]}>
          <View style={styles.termLine}>
            <TermText term={solarTerm} variant="title" />
            <RubyText variant="term">{getCompactText(microseason)}</RubyText>
          </View>
          <View style={styles.termLine}>
            <AppText variant="caption" color="textMuted" style={styles.shrinkable}>
              {lunarDate}
            </AppText>
            <RubyText variant="caption" color="textMuted">
              {getCompactText(dayPillar)}
            </RubyText>
          </View>
        </View>
        <View style={isStacked ? styles.moonRow : styles.moon}>
          <MoonDrawing phaseDeg={moon.phaseDeg} size={50} />
          <AppText variant="small" color="textMuted" align="center" style={styles.shrinkable}>
            {moonPhase}
          </AppText>
        </View>
      </View>
      {flags.length + periodLabels.length > 0 && (
        <TagGroup>
          {flags.map((flag) => (
            <DayMarkTag key={flag} mark={flag} />
          ))}
          {periodLabels.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </TagGroup>
      )}
      <Divider />
      <View style={styles.row}>
        <View style={[styles.sky, styles.flexible]}>
          <View style={isStacked ? styles.sky : styles.skyRow}>
            <SkyValueText value={moonAge} isStacked={isStacked} />
            <SkyValueText value={mercury} isStacked={isStacked} />
          </View>
          <SkyValueText value={voidOfCourse} isStacked={isStacked} />
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  column: { gap: SPACING.gap },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  terms: { gap: 4 },
  termLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gap },
  moon: { width: 84, alignItems: 'center', gap: 4 },
  moonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  sky: { gap: 4 },
  skyRow: { flexDirection: 'row', gap: SPACING.gutter },
});
