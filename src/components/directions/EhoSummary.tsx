import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { useLanguage } from '@/context/LanguageContext';
import { getEhoBearingDeg, getEhoDateRange } from '@/domain/direction';
import { getDateParts } from '@/domain/time';
import { useFormats } from '@/hooks/useFormats';
import { getDirectionTerms } from '@/locales/directionTerms';

const MAX_TEXT_SCALE = 1.4;

/** The name and bearing of a year's ehō, and the dates that it holds for. */
export function EhoSummary({ year, isWide }: { year: number; isWide: boolean }) {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormats();
  const bearingDeg = getEhoBearingDeg(year);
  const { ruby, gloss } = getDirectionTerms(useLanguage()).ehoPoints[bearingDeg];
  const { startDate, endDate } = getEhoDateRange(year);
  const startYear = getDateParts(startDate).year;
  const endYear = getDateParts(endDate).year;

  const heading = (
    <RubyText variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
      {t('map.eho.heading', { year })}
    </RubyText>
  );
  const direction = (
    <View>
      <View style={styles.direction}>
        <RubyText variant="title" maxScale={MAX_TEXT_SCALE}>
          {ruby}
        </RubyText>
        <AppText variant="title" color="accent" maxScale={MAX_TEXT_SCALE}>{`${bearingDeg}°`}</AppText>
      </View>
      {gloss !== undefined && (
        <AppText variant="caption" maxScale={MAX_TEXT_SCALE}>
          {gloss}
        </AppText>
      )}
    </View>
  );
  const dates = (
    <AppText variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
      {t(endYear > startYear ? 'map.eho.dateRangeIntoNextYear' : 'map.eho.dateRange', {
        startDate: formatShortMonthDay(startDate),
        endDate: formatShortMonthDay(endDate),
        startYear,
        endYear,
      })}
    </AppText>
  );

  return isWide ? (
    <View style={styles.wide}>
      {direction}
      <View>
        {heading}
        {dates}
      </View>
    </View>
  ) : (
    <View>
      {heading}
      {direction}
      {dates}
    </View>
  );
}

const styles = StyleSheet.create({
  direction: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
