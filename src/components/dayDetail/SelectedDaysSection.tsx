import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/ui/Card';
import { RubyText } from '@/components/ui/RubyText';
import { Section } from '@/components/ui/Section';
import type { CalendarDay } from '@/domain/almanac';

import { FlagRow } from './FlagRow';

export function SelectedDaysSection({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  return (
    <Section title={t('dayDetail.selectedDays.title')}>
      {day.flags.length === 0 ? (
        <Card>
          <RubyText color="textMuted">{t('dayDetail.selectedDays.empty')}</RubyText>
        </Card>
      ) : (
        <ListCard>
          {day.flags.map((flag) => (
            <FlagRow key={flag} flag={flag} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
