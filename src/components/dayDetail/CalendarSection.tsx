import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/context/LanguageContext';
import { getEraYear, getHoliday, getMonthName, ROKUYO_GOOD_HOURS, type CalendarDay } from '@/domain/almanac';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { useGlossary } from '@/hooks/useGlossary';
import { useToday } from '@/hooks/useToday';
import { getHolidayNote, getLunarDateNote } from '@/locales/explanations';

import { getLabelMarkup } from './getLabelMarkup';
import { ValueRow } from './ValueRow';

export function CalendarSection({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const terms = useAlmanacTerms();
  const glossary = useGlossary();
  const { formatEraYear } = useFormats();
  const today = useToday();
  const { date, lunarMonth, rokuyo, monthName } = day;
  const holiday = getHoliday(date);
  const eraYear = getEraYear(date);
  const eraYearText = formatEraYear(date);

  return (
    <Section title={t('dayDetail.calendar.title')}>
      <ListCard>
        {holiday && (
          <ValueRow
            topic={{ kind: 'holiday', today }}
            category="holiday"
            value={terms.holidays[holiday]}
            caveat={getHolidayNote(language, date, today)}
          />
        )}
        <ValueRow
          topic={{ kind: 'rokuyo' }}
          category="rokuyo"
          value={terms.rokuyo[rokuyo]}
          summary={glossary.describeGoodHours(ROKUYO_GOOD_HOURS[rokuyo])}
        />
        <ValueRow
          topic={{ kind: 'lunarDate' }}
          category="lunarDate"
          value={terms.getLunarDateTerm(day)}
          detail={getLabelMarkup(terms.monthNames[getMonthName(lunarMonth)])}
          caveat={getLunarDateNote(language, date)}
        />
        <ValueRow topic={{ kind: 'monthName' }} category="monthName" value={terms.monthNames[monthName]} />
        {eraYear && eraYearText && (
          <ValueRow
            topic={{ kind: 'era' }}
            category="era"
            value={{
              label: eraYearText,
              ruby: eraYearText.replace(terms.eras[eraYear.era].label, terms.eras[eraYear.era].ruby),
            }}
          />
        )}
      </ListCard>
    </Section>
  );
}
