import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EhoSummary } from '@/components/directions/EhoSummary';
import { EhoYearSheet } from '@/components/directions/EhoYearSheet';
import { BadLinkScreen } from '@/components/faults/BadLinkScreen';
import { OfferCard } from '@/components/map/OfferCard';
import { SectorSearch } from '@/components/map/SectorSearch';
import { Button } from '@/components/ui/Button';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedButtons } from '@/components/ui/SegmentedButtons';
import { SECTOR_WIDTHS_DEG } from '@/constants';
import { useTheme } from '@/context/ThemeContext';
import {
  getEhoBearingDeg,
  getEhoYear,
  getUpcomingEhoYear,
  HOME_ORIGIN,
  type Origin,
} from '@/domain/direction';
import { parseYear } from '@/domain/parseYear';
import { MAX_YEAR, MIN_YEAR } from '@/domain/time';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDefaultedState } from '@/hooks/useDefaultedState';
import { useFormats } from '@/hooks/useFormats';
import { useSheetState } from '@/hooks/useSheetState';
import { useToday } from '@/hooks/useToday';
import { selectSettings } from '@/store/settingsSlice';
import type { DrawerRouteProps } from '@/types/routes';

export function EhoMapScreen({ navigation, route }: DrawerRouteProps<'EhoMap'>) {
  const { t } = useTranslation();
  const today = useToday();
  const yearText = route.params?.year;
  const year = yearText === undefined ? getEhoYear(today) : parseYear(yearText);

  if (year === null) {
    return <BadLinkScreen message={t('map.eho.badYear', { minYear: MIN_YEAR, maxYear: MAX_YEAR })} />;
  }
  return (
    <EhoMap year={year} onYearChange={(nextYear) => navigation.setParams({ year: nextYear?.toString() })} />
  );
}

function EhoMap({ year, onYearChange }: { year: number; onYearChange(year: number | undefined): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatYear } = useFormats();
  const today = useToday();
  const settings = useAppSelector(selectSettings);
  const [origin, setOrigin] = useState<Origin>(HOME_ORIGIN);
  const [widthDeg, setWidthDeg] = useDefaultedState(settings.defaultSectorWidthDeg);
  const [radiusKm, setRadiusKm] = useDefaultedState(settings.defaultRadiusKm);
  const [openSheet, setOpenSheet] = useSheetState<'year'>();

  const sectors = useMemo(
    () => [{ centerDeg: getEhoBearingDeg(year), widthDeg, color: colors.accent }],
    [year, widthDeg, colors],
  );

  const upcomingYear = getUpcomingEhoYear(today);
  const upcomingOffer = upcomingYear !== null && upcomingYear !== year && (
    <OfferCard message={t('map.eho.upcoming', { year: upcomingYear })}>
      <Button
        isCompact
        label={t('map.eho.showUpcoming', { year: upcomingYear, bearingDeg: getEhoBearingDeg(upcomingYear) })}
        onPress={() => onYearChange(upcomingYear)}
      />
    </OfferCard>
  );
  const yearButton = (
    <DropdownButton
      label={t('common.year.label')}
      value={formatYear(year)}
      style={styles.yearButton}
      onPress={() => setOpenSheet('year')}
    />
  );

  return (
    <Screen header={{ title: t('drawer.EhoMap'), leading: 'menu', actions: yearButton }}>
      <SectorSearch
        origin={origin}
        radiusKm={radiusKm}
        sectors={sectors}
        renderSummary={({ isWide }) => <EhoSummary year={year} isWide={isWide} />}
        header={upcomingOffer}
        widthControl={
          <SegmentedButtons
            label={t('map.eho.width')}
            options={SECTOR_WIDTHS_DEG.map((value) => ({ value, label: `${value}°` }))}
            value={widthDeg}
            onChange={setWidthDeg}
          />
        }
        onOriginChange={setOrigin}
        onRadiusChange={setRadiusKm}
      />
      {openSheet === 'year' && (
        <EhoYearSheet
          year={year}
          isCurrentYear={year === getEhoYear(today)}
          onSelect={(nextYear) => {
            onYearChange(nextYear);
            setOpenSheet(null);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  yearButton: { marginRight: 10 },
});
