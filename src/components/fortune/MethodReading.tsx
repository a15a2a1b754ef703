import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RubyText } from '@/components/ui/RubyText';
import { useLanguage } from '@/context/LanguageContext';
import type { FortuneInputs, FortuneMethod } from '@/domain/fortune';
import type { IsoDate } from '@/domain/time';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { useReadingEntry } from '@/hooks/useReadingEntry';
import type { Fortune } from '@/services/fortune';
import { SPACING } from '@/theme';

import { MethodChart } from './charts/MethodChart';
import { GlossaryAccordion } from './GlossaryAccordion';
import { InputsTable } from './InputsTable';
import { MissingFieldPrompt } from './MissingFieldPrompt';
import { ReadingText } from './ReadingText';

interface MethodReadingProps {
  method: FortuneMethod;
  fortune: Fortune;
  /** The date for which `fortune` was computed. */
  date: IsoDate;
}

function ReadingSections({ inputs, date }: { inputs: FortuneInputs; date: IsoDate }) {
  const { t } = useTranslation();
  const entry = useReadingEntry({ inputs, date, language: useLanguage() });
  if (entry === undefined) return null;
  return (
    <>
      <ReadingText key={entry.reading.id} entry={entry} />
      <InputsTable rows={entry.reading.inputs} />
      <AppText variant="caption" color="textMuted">
        {t('fortune.inputsNote')}
      </AppText>
      <GlossaryAccordion method={inputs.method} />
    </>
  );
}

/** One method's chart, text, inputs and glossary. */
export function MethodReading({ method, fortune, date }: MethodReadingProps) {
  const colors = useFortuneColors();
  const { title, subtitle } = useFortuneTexts().methods[method];
  const inputs = fortune.inputs[method];
  const prompt = <MissingFieldPrompt method={method} charts={fortune.charts} />;

  if (inputs === null) {
    return (
      <>
        {prompt}
        <GlossaryAccordion method={method} />
      </>
    );
  }

  return (
    <>
      <Card backgroundColor={colors.fortuneSurface}>
        <View style={styles.heading}>
          {/* The header has the plain title; a title with a reading is repeated to show it. */}
          {title.ruby !== title.label && (
            <RubyText variant="term" align="left">
              {title.ruby}
            </RubyText>
          )}
          <RubyText variant="caption" color={colors.fortune} align="left">
            {subtitle}
          </RubyText>
        </View>
        <MethodChart method={method} fortune={fortune} />
      </Card>
      {prompt}
      <ReadingSections inputs={inputs} date={date} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.gap },
});
