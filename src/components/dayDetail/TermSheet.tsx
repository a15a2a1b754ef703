import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RubyText } from '@/components/ui/RubyText';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TermText } from '@/components/ui/TermText';
import { useLanguage } from '@/context/LanguageContext';
import type { IsoDate } from '@/domain/time';
import { explainTerm, type Topic } from '@/locales/explanations';

import { CaveatText } from './CaveatText';
import { getLabelMarkup } from './getLabelMarkup';

interface TermSheetProps {
  date: IsoDate;
  topic: Topic;
  onClose(): void;
}

export function TermSheet({ date, topic, onClose }: TermSheetProps) {
  const { t } = useTranslation();
  const { term, category, summary, explanation, background, rule, note, goodHours } = explainTerm(
    useLanguage(),
    topic,
    date,
  );

  const heading = (
    <View accessible role="heading" aria-label={term.label}>
      <TermText term={term} variant="title" />
    </View>
  );

  return (
    <Sheet title={term.label} heading={heading} onClose={onClose}>
      <RubyText variant="bodyBold">{summary}</RubyText>
      <RubyText variant="paragraph" hasUniformLinePitch>
        {explanation}
      </RubyText>
      {goodHours !== undefined && (
        <RubyText variant="paragraph" hasUniformLinePitch>
          {goodHours}
        </RubyText>
      )}
      <Card backgroundColor="background" style={styles.rule}>
        <AppText variant="captionBold" color="accent" role="heading">
          {t('dayDetail.sheet.rule')}
        </AppText>
        <RubyText variant="paragraph" hasUniformLinePitch>
          {rule}
        </RubyText>
      </Card>
      {note !== null && <CaveatText>{note}</CaveatText>}
      {category !== null && background !== null && (
        <Section title={t('dayDetail.sheet.background', { category: getLabelMarkup(category) })}>
          <RubyText variant="paragraph" hasUniformLinePitch color="textMuted">
            {background}
          </RubyText>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { gap: 4 },
});
