import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlagDot } from '@/components/almanac/FlagDot';
import { getDateColor } from '@/components/almanac/getDateColor';
import { AppText, useFontStyle } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { DayFilter, GridDay } from '@/domain/monthGrid';
import { getDateParts, type IsoDate } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { RADII, type ColorToken } from '@/theme';

import type { GridLayout } from './useGridLayout';

interface DayCellProps {
  day: GridDay;
  layout: GridLayout;
  isToday: boolean;
  isSaved: boolean;
  matchingFilter: DayFilter | undefined;
  onPress(date: IsoDate): void;
}

export function DayCell({ day, layout, isToday, isSaved, matchingFilter, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const terms = useAlmanacTerms();
  const { formatMonthDay } = useFormats();

  const label = [
    formatMonthDay(day.date),
    terms.rokuyo[day.rokuyo].label.toLowerCase(),
    ...day.flags.map((flag) => terms.flags[flag].label.toLowerCase()),
    day.solarTerm && terms.solarTerms[day.solarTerm].label.toLowerCase(),
    day.holiday && terms.holidays[day.holiday].label,
    isToday && t('calendar.cell.today'),
    isSaved && t('calendar.cell.saved'),
    matchingFilter && t('calendar.cell.highlighted'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable label={label} style={styles.cell} onPress={() => onPress(day.date)}>
      {day.isInMonth ? (
        <DayValues day={day} layout={layout} matchingFilter={matchingFilter} />
      ) : (
        <AppText variant="caption" color="textMuted" maxScale={layout.numeralScale} style={styles.adjacent}>
          {getDateParts(day.date).day}
        </AppText>
      )}
      {isToday && <View style={[styles.todayOutline, { borderColor: colors.accent }]} />}
      {isSaved && (
        <View style={styles.bookmark}>
          <Icon name="bookmark" size={10} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

function DayValues({ day, layout, matchingFilter }: Pick<DayCellProps, 'day' | 'layout' | 'matchingFilter'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { holidayShortLabels, solarTerms } = useAlmanacTerms();
  const isTaian = day.rokuyo === 'taian';
  const highlightColor = matchingFilter === 'taian' ? 'accent' : matchingFilter;

  return (
    <>
      <View style={[styles.numeral, highlightColor && { backgroundColor: colors[highlightColor] }]}>
        <AppText
          variant="term"
          color={highlightColor ? 'background' : getDateColor(day.date)}
          maxScale={layout.numeralScale}
        >
          {getDateParts(day.date).day}
        </AppText>
      </View>
      <AppText
        variant={isTaian ? 'smallBold' : 'small'}
        color={isTaian ? 'accent' : 'textMuted'}
        maxScale={layout.rokuyoScale}
        numberOfLines={1}
      >
        {t(`calendar.cell.rokuyo.${day.rokuyo}`)}
      </AppText>
      {day.flags.length > 0 && (
        <View style={styles.dots}>
          {day.flags.map((flag) => (
            <FlagDot key={flag} flag={flag} size={7} />
          ))}
        </View>
      )}
      {day.holiday && <EventName name={holidayShortLabels[day.holiday]} color="accent" layout={layout} />}
      {day.solarTerm && <EventName name={solarTerms[day.solarTerm].label} color="text" layout={layout} />}
    </>
  );
}

/** Tightly leaded, so that a holiday and a solar term fit in one cell. */
function EventName({ name, color, layout }: { name: string; color: ColorToken; layout: GridLayout }) {
  const { fontSize } = useFontStyle('small', layout.eventScale);
  return (
    <AppText
      variant="small"
      color={color}
      maxScale={layout.eventScale}
      numberOfLines={1}
      style={{ lineHeight: fontSize + 2 }}
    >
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingTop: 3, borderRadius: RADII.input, alignItems: 'center' },
  numeral: { minWidth: 28, paddingHorizontal: 2, borderRadius: RADII.pill, alignItems: 'center' },
  adjacent: { marginTop: 4 },
  dots: { paddingVertical: 1, flexDirection: 'row', gap: 2 },
  todayOutline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: RADII.input },
  bookmark: { position: 'absolute', top: 2, right: 1 },
});
