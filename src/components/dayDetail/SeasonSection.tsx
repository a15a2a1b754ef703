import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import {
  findDoyoPeriod,
  findHassenPeriod,
  findZassetsu,
  getCurrentMicroseason,
  getCurrentSolarTerm,
  type CalendarDay,
} from '@/domain/almanac';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useFormats } from '@/hooks/useFormats';
import { useGlossary } from '@/hooks/useGlossary';
import { formatJapanTime } from '@/locales/formats';

import { useDateRangeFormat } from './useDateRangeFormat';
import { ValueRow } from './ValueRow';

/** The periods that hold the day. */
export function SeasonSection({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const terms = useAlmanacTerms();
  const glossary = useGlossary();
  const { formatShortMonthDay } = useFormats();
  const formatDateRange = useDateRangeFormat();
  const solarTerm = getCurrentSolarTerm(day.date);
  const microseason = getCurrentMicroseason(day.date);
  const zassetsu = findZassetsu(day.date);
  const doyo = findDoyoPeriod(day.date);
  const hassen = findHassenPeriod(day.date);

  return (
    <Section title={t('dayDetail.season.title')}>
      <ListCard>
        <ValueRow
          topic={{ kind: 'solarTerm' }}
          category="solarTerm"
          value={terms.solarTerms[solarTerm.id]}
          detail={t('dayDetail.season.start', {
            date: formatShortMonthDay(solarTerm.startDate),
            time: formatJapanTime(solarTerm.instant),
          })}
          summary={glossary.solarTerms[solarTerm.id]}
        />
        <ValueRow
          topic={{ kind: 'microseason' }}
          category="microseason"
          value={terms.getMicroseasonTerm(microseason.index)}
          detail={formatDateRange(microseason)}
          summary={glossary.describeMicroseason(microseason.index)}
        />
        {zassetsu && (
          <ValueRow
            topic={{ kind: 'zassetsu' }}
            category="zassetsu"
            value={terms.zassetsu[zassetsu.id]}
            detail={formatDateRange(zassetsu)}
          />
        )}
        {doyo && (
          <ValueRow
            topic={{ kind: 'doyo' }}
            category="doyo"
            value={terms.doyo[doyo.season]}
            detail={formatDateRange(doyo)}
          />
        )}
        {day.isDoyoMabi && <ExemptDayRow kind="doyoMabi" />}
        {hassen && (
          <ValueRow
            topic={{ kind: 'hassen' }}
            category="hassen"
            value={t('dayDetail.inPeriod')}
            detail={formatDateRange(hassen)}
          />
        )}
        {day.isHassenMabi && <ExemptDayRow kind="hassenMabi" />}
      </ListCard>
    </Section>
  );
}

function ExemptDayRow({ kind }: { kind: 'doyoMabi' | 'hassenMabi' }) {
  const { categories } = useAlmanacTerms();
  const { summary } = useGlossary().categories[kind];
  return <ValueRow topic={{ kind }} category="mabi" value={categories[kind]} summary={summary} />;
}
