import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RubyText } from '@/components/ui/RubyText';
import { Section } from '@/components/ui/Section';
import { getHourPillars } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { SPACING } from '@/theme';

import { TermButton } from './TermButton';

/** The largest at which three columns fit a 320-point screen. */
const MAX_TEXT_SCALE = 1.15;

export function HourPillarsSection({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { categories, getPillarTerm } = useAlmanacTerms();

  return (
    <Section title={t('dayDetail.hourPillars.title')}>
      <Card style={styles.card}>
        {getHourPillars(date).map((hourPillar) => {
          const { pillar, startHour, endHour } = hourPillar;
          const term = getPillarTerm(pillar);
          const hoursKey = startHour > endHour ? 'hoursFromEve' : 'hours';
          const hours = t(`dayDetail.hourPillars.${hoursKey}`, { startHour, endHour });
          return (
            <TermButton
              key={pillar}
              topic={{ kind: 'hourPillar', hourPillar }}
              labelParts={[categories.hourPillar.label, hours, term.label]}
              style={styles.hour}
            >
              <RubyText variant="term" maxScale={MAX_TEXT_SCALE}>
                {term.ruby}
              </RubyText>
              <AppText variant="small" color="textMuted" align="center" maxScale={MAX_TEXT_SCALE}>
                {hours}
              </AppText>
            </TermButton>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingVertical: SPACING.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
  },
  hour: { width: '33.3%', paddingVertical: SPACING.tight, alignItems: 'center' },
});
