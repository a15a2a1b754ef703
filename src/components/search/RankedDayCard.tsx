import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateCard } from '@/components/almanac/DateCard';
import { DayMarkTag } from '@/components/almanac/DayMarkTag';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag, TagGroup } from '@/components/ui/Tag';
import { getHoliday, getPrintedAlmanac } from '@/domain/almanac';
import type { DayMark, RankedDay } from '@/domain/search';
import { getDateParts } from '@/domain/time';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useDayMarkLabel } from '@/hooks/useDayMarkLabel';
import { useFormats } from '@/hooks/useFormats';
import { selectSavedDay } from '@/store/savedDaysSlice';
import { SPACING } from '@/theme';

export function RankedDayCard({ day, rank }: { day: RankedDay; rank: number }) {
  const { date, score, reasons, cautions } = day;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useAlmanacTerms();
  const getMarkLabel = useDayMarkLabel();
  const { formatList, formatYear } = useFormats();
  const isSaved = useAppSelector((state) => selectSavedDay(state, date) !== undefined);

  const getReasonLabel = (mark: DayMark) =>
    mark === 'buildingChoku'
      ? t('search.results.choku', { choku: terms.choku[getPrintedAlmanac(date).choku].label })
      : getMarkLabel(mark);

  const holiday = getHoliday(date);
  const holidayLabel = holiday && terms.holidays[holiday].label;
  const rankLabel = `${t('search.results.rank', { rank })} · ${t('search.results.score', { score })}`;
  const cautionLabel =
    cautions.length > 0 && t('search.results.cautions', { marks: formatList(cautions.map(getMarkLabel)) });
  const description = [
    holidayLabel,
    rankLabel,
    ...reasons.map(getReasonLabel),
    cautionLabel,
    isSaved && t('savedDays.saved'),
  ];

  return (
    <DateCard
      date={date}
      description={description.filter(Boolean).join(', ')}
      isMonthVisible
      // The tags need the width that a chevron would take.
      trailing={isSaved && <Icon name="bookmark" size={18} color="accent" />}
      onPress={() => navigation.navigate('DayDetail', { date })}
    >
      <View style={styles.heading}>
        <AppText variant="bodyBold">{formatYear(getDateParts(date).year)}</AppText>
        <AppText variant="caption" color="textMuted">
          {rankLabel}
        </AppText>
        {holidayLabel && (
          <AppText variant="caption" color="accent" style={styles.holiday}>
            {holidayLabel}
          </AppText>
        )}
      </View>
      <TagGroup>
        {reasons.map((mark) =>
          mark === 'buildingChoku' ? (
            <Tag key={mark} label={getReasonLabel(mark)} />
          ) : (
            <DayMarkTag key={mark} mark={mark} />
          ),
        )}
      </TagGroup>
      {cautionLabel && (
        <AppText variant="caption" color="error">
          {cautionLabel}
        </AppText>
      )}
    </DateCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.tight },
  holiday: { flexShrink: 1 },
});
