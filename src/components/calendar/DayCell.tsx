import { use, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { DayFilter, GridDay } from '@/domain/monthGrid';
import { getDateParts, type IsoDate } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { RADII } from '@/theme';

import { DayValues } from './DayValues';
import { PageVisibilityContext } from './PageVisibilityContext';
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
    <CellButton label={label} onPress={() => onPress(day.date)}>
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
    </CellButton>
  );
}

/** Takes keyboard focus only on the page in view. */
function CellButton(props: ComponentProps<typeof Touchable>) {
  const isPageVisible = use(PageVisibilityContext);
  return <Touchable tabIndex={isPageVisible ? 0 : -1} style={styles.cell} {...props} />;
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingTop: 3, borderRadius: RADII.input, alignItems: 'center' },
  adjacent: { marginTop: 4 },
  todayOutline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: RADII.input },
  bookmark: { position: 'absolute', top: 2, right: 1 },
});
