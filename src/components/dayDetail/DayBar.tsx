import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { formatIsoMonth } from '@/domain/monthGrid';
import { addDays, getDateParts, MAX_DATE, MIN_DATE, type IsoDate } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormats } from '@/hooks/useFormats';
import { useOpenDrawerScreen } from '@/hooks/useOpenDrawerScreen';
import { RADII, SIZES, SPACING } from '@/theme';

const MAX_TEXT_SCALE = 1.2;

interface DayBarProps {
  date: IsoDate;
  onChange(date: IsoDate): void;
}

/** Pinned below the content: the previous day, the day's month in Calendar, and the next day. */
export function DayBar({ date, onChange }: DayBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { formatDateWithWeekday, formatYearMonth } = useFormats();
  const openDrawerScreen = useOpenDrawerScreen();
  const yearMonth = getDateParts(date);
  useAnnouncement(formatDateWithWeekday(date));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + 4, borderColor: colors.surfaceRaised }]}>
      <StepButton
        direction="previous"
        disabled={date === MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        label={t('dayDetail.openMonth', { month: formatYearMonth(yearMonth) })}
        style={[styles.button, styles.month]}
        onPress={() => openDrawerScreen({ screen: 'Calendar', params: { month: formatIsoMonth(yearMonth) } })}
      >
        <AppText variant="bodyBold" color="accent" align="center" maxScale={MAX_TEXT_SCALE}>
          {formatYearMonth(yearMonth)}
        </AppText>
      </Touchable>
      <StepButton direction="next" disabled={date === MAX_DATE} onPress={() => onChange(addDays(date, 1))} />
    </View>
  );
}

interface StepButtonProps {
  direction: 'previous' | 'next';
  disabled: boolean;
  onPress(): void;
}

function StepButton({ direction, ...props }: StepButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable label={t(`dayDetail.${direction}Day.label`)} style={styles.button} {...props}>
      {direction === 'previous' && <Icon name="chevron-back" size={18} />}
      <AppText variant="captionBold" maxScale={MAX_TEXT_SCALE}>
        {t(`dayDetail.${direction}Day.shortLabel`)}
      </AppText>
      {direction === 'next' && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, paddingHorizontal: SPACING.tight, borderTopWidth: 1, flexDirection: 'row' },
  button: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.tight,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  month: { flex: 1, paddingHorizontal: 0 },
});
