import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { ArticleLinks } from '@/components/articles/ArticleLinks';
import { SavedDayCard } from '@/components/savedDays/SavedDayCard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getCalendarDay } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import { SPACING } from '@/theme';

import { CalendarSection } from './CalendarSection';
import { HourPillarsSection } from './HourPillarsSection';
import { PillarsCard } from './PillarsCard';
import { PrintedAlmanacSection } from './PrintedAlmanacSection';
import { SeasonSection } from './SeasonSection';
import { SelectedDaysSection } from './SelectedDaysSection';
import { SkySection } from './SkySection';
import { TenchusatsuSection } from './TenchusatsuSection';
import { TermSheetProvider } from './TermSheetProvider';

export function DayContent({ date }: { date: IsoDate }) {
  const day = getCalendarDay(date);
  // The sections below the first screenful follow in a background render, so that no tap waits for them.
  const deferredDate = useDeferredValue<IsoDate | null>(date, null);

  return (
    <TermSheetProvider date={date}>
      {/* The note sheet is a child of this scroll view, which would otherwise take its first tap. */}
      <ScrollContent keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <PillarsCard day={day} />
        <SavedDayCard key={date} date={date} />
        <SelectedDaysSection day={day} />
        <CalendarSection day={day} />
        {deferredDate !== null && <LowerSections date={deferredDate} />}
      </ScrollContent>
    </TermSheetProvider>
  );
}

const LowerSections = memo(function LowerSections({ date }: { date: IsoDate }) {
  return (
    <>
      <SeasonSection day={getCalendarDay(date)} />
      <ArticleLinks date={date} />
      <SkySection date={date} />
      <TenchusatsuSection date={date} />
      <HourPillarsSection date={date} />
      <PrintedAlmanacSection date={date} />
    </>
  );
});

const styles = StyleSheet.create({
  // The bar below clears the bottom inset.
  content: { paddingBottom: SPACING.gutter },
});
