import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { DateRange } from '@/domain/almanac';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormats } from '@/hooks/useFormats';

interface ResultsHeadingProps {
  dayCount: number;
  period: DateRange;
  onOpenRules(): void;
}

export function ResultsHeading({ dayCount, period, onOpenRules }: ResultsHeadingProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const heading = t('search.results.heading', { dayCount });
  useAnnouncement(heading);

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="term" role="heading">
          {heading}
        </AppText>
        <Button
          label={t('search.rules.open')}
          icon="information-circle-outline"
          appearance="link"
          isCompact
          style={styles.link}
          onPress={onOpenRules}
        />
      </View>
      <AppText variant="caption" color="textMuted">
        {t('search.period.range', {
          startDate: formatDate(period.startDate),
          endDate: formatDate(period.endDate),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  link: { paddingHorizontal: 0 },
});
