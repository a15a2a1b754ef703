import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlagDot } from '@/components/almanac/FlagDot';
import { getDateColor } from '@/components/almanac/getDateColor';
import { AppText, useFontStyle } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { Rokuyo } from '@/domain/almanac';
import type { DayFilter, GridDay } from '@/domain/monthGrid';
import { getDateParts } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { RADII, type ColorToken } from '@/theme';

import type { GridLayout } from './useGridLayout';

const LATIN_LETTER_WIDTH_EM = 0.57;
/** A rokuyō name that would have to shrink below this fraction of the other names' size is abbreviated. */
const MIN_RELATIVE_SCALE = 0.75;

interface DayValuesProps {
  day: GridDay;
  layout: GridLayout;
  matchingFilter: DayFilter | undefined;
}

/** The content of a cell of the page's own month. */
export function DayValues({ day, layout, matchingFilter }: DayValuesProps) {
  const { colors } = useTheme();
  const { holidayShortLabels, solarTerms } = useAlmanacTerms();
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
      <RokuyoName rokuyo={day.rokuyo} layout={layout} />
      {day.flags.length > 0 && (
        <View style={styles.dots}>
          {day.flags.map((flag) => (
            <FlagDot key={flag} flag={flag} size={7} />
          ))}
        </View>
      )}
      {day.holiday && (
        <View style={[styles.holiday, { backgroundColor: colors.accentSurface }]}>
          <EventName name={holidayShortLabels[day.holiday]} color="accent" layout={layout} />
        </View>
      )}
      {day.solarTerm && <EventName name={solarTerms[day.solarTerm].label} color="text" layout={layout} />}
    </>
  );
}

function RokuyoName({ rokuyo, layout }: { rokuyo: Rokuyo; layout: GridLayout }) {
  const { t } = useTranslation();
  const { label } = useAlmanacTerms().rokuyo[rokuyo];
  const { lineHeight } = useFontStyle('small', layout.rokuyoScale);
  const fittingScale = layout.getFittingScale(label.length * LATIN_LETTER_WIDTH_EM);
  const isAbbreviated = fittingScale < MIN_RELATIVE_SCALE * layout.rokuyoScale;
  const isTaian = rokuyo === 'taian';

  return (
    <AppText
      variant={isTaian ? 'smallBold' : 'small'}
      color={isTaian ? 'accent' : 'textMuted'}
      maxScale={isAbbreviated ? layout.rokuyoScale : Math.min(fittingScale, layout.rokuyoScale)}
      numberOfLines={1}
      style={{ lineHeight }}
    >
      {isAbbreviated ? t(`calendar.cell.shortRokuyo.${rokuyo}`) : label}
    </AppText>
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
      style={{ lineHeight: fontSize + 3 }}
    >
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  numeral: { minWidth: 28, paddingHorizontal: 2, borderRadius: RADII.pill, alignItems: 'center' },
  dots: { paddingVertical: 1, flexDirection: 'row', gap: 2 },
  holiday: { alignSelf: 'stretch', marginHorizontal: 1.5, borderRadius: 3, alignItems: 'center' },
});
