import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import {
  CAUTION_SCORE,
  getFavouredMarkScore,
  getPurposeRule,
  MIN_RANKED_SCORE,
  type Purpose,
} from '@/domain/search';

import { RuleRow } from './RuleRow';

/** The rule table and the scores of `purpose`. */
export function RulesSheet({ purpose, onClose }: { purpose: Purpose; onClose(): void }) {
  const { t } = useTranslation();
  const { favoured, cautions, exclusions } = getPurposeRule(purpose);

  return (
    <Sheet title={t(`search.rules.titles.${purpose}`)} onClose={onClose}>
      <InlineMessage kind="info">{t('search.rules.disclaimer')}</InlineMessage>
      <AppText>{t('search.rules.ranking', { minScore: MIN_RANKED_SCORE })}</AppText>
      <Section title={t('search.rules.favoured')}>
        <ListCard backgroundColor="background">
          {favoured.map((mark) => (
            <RuleRow key={mark} mark={mark} score={getFavouredMarkScore(mark)} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('search.rules.cautions')}>
        <ListCard backgroundColor="background">
          {cautions.map((mark) => (
            <RuleRow key={mark} mark={mark} score={CAUTION_SCORE} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('search.rules.exclusions')}>
        <ListCard backgroundColor="background">
          {exclusions.map((mark) => (
            <RuleRow key={mark} mark={mark} />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}
