import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { getPrintedAlmanac } from '@/domain/almanac';
import type { IsoDate } from '@/domain/time';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { useGlossary } from '@/hooks/useGlossary';

import { FlagRow } from './FlagRow';
import { ValueRow } from './ValueRow';

const STAR_KINDS = ['yearStar', 'monthStar', 'dayStar'] as const;

export function PrintedAlmanacSection({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const terms = useAlmanacTerms();
  const glossary = useGlossary();
  const { choku, mansion, minorFlags, ...stars } = getPrintedAlmanac(date);

  return (
    <Section title={t('dayDetail.printedAlmanac.title')}>
      {minorFlags.length > 0 && (
        <ListCard>
          {minorFlags.map((flag) => (
            <FlagRow key={flag} flag={flag} />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ValueRow
          topic={{ kind: 'choku' }}
          category="choku"
          value={terms.choku[choku]}
          summary={glossary.choku[choku].summary}
        />
        <ValueRow
          topic={{ kind: 'mansion' }}
          category="mansion"
          value={terms.mansions[mansion]}
          summary={glossary.mansions[mansion].summary}
        />
        {STAR_KINDS.map((kind) => (
          <ValueRow key={kind} topic={{ kind }} category={kind} value={terms.nineStars[stars[kind]]} />
        ))}
      </ListCard>
    </Section>
  );
}
