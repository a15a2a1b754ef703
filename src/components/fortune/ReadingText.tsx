import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RubyText } from '@/components/ui/RubyText';
import { useFormats } from '@/hooks/useFormats';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { stripRuby } from '@/locales/ruby';
import { DAILY_SECTIONS, type DailySection } from '@/services/fortune';
import type { ReadingEntry } from '@/store/fortuneSlice';
import { SPACING } from '@/theme';

import { ReadingSource, ShowAiTextButton } from './ReadingSource';

const SECTION_ICONS: Record<DailySection, IconName> = {
  overall: 'compass-outline',
  work: 'briefcase-outline',
  money: 'wallet-outline',
  relationships: 'people-outline',
};

function hasRuby(markup: string): boolean {
  return stripRuby(markup) !== markup;
}

/** Keeps the text that it first showed: when the AI's arrives, the reader chooses when to change to it. */
export function ReadingText({ entry }: { entry: ReadingEntry }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormats();
  const colors = useFortuneColors();
  const [{ text, source, date }, setVisibleReading] = useState(entry.reading);
  const hasNatureRuby = text.nature.some(hasRuby);
  const hasTodayRuby = DAILY_SECTIONS.some((section) => hasRuby(text[section]));

  return (
    <>
      {entry.reading.source === source ? (
        <ReadingSource source={source} isGenerating={entry.status === 'generating'} />
      ) : (
        <ShowAiTextButton onPress={() => setVisibleReading(entry.reading)} />
      )}
      {/* The template's text is the same when it is written again, so only the AI's can be lost. */}
      {entry.status === 'saveFailed' && source === 'ai' && (
        <InlineMessage kind="info">{t('fortune.source.saveFailed')}</InlineMessage>
      )}
      <Card backgroundColor={colors.fortuneSurface} style={styles.card}>
        <AppText variant="term" role="heading">
          {t('fortune.nature')}
        </AppText>
        {text.nature.map((paragraph, index) => (
          <RubyText key={index} variant="paragraph" hasUniformLinePitch={hasNatureRuby}>
            {paragraph}
          </RubyText>
        ))}
      </Card>
      <Card backgroundColor={colors.fortuneSurface} style={styles.card}>
        <AppText variant="term" role="heading">
          {t('fortune.today', { date: formatMonthDay(date) })}
        </AppText>
        {DAILY_SECTIONS.map((section) => (
          <View key={section} style={styles.section}>
            <View style={styles.sectionHeading}>
              <Icon name={SECTION_ICONS[section]} size={16} color={colors.fortune} />
              <AppText variant="captionBold" color={colors.fortune} role="heading">
                {t(`fortune.sections.${section}`)}
              </AppText>
            </View>
            <RubyText variant="paragraph" hasUniformLinePitch={hasTodayRuby}>
              {text[section]}
            </RubyText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  section: { gap: 2 },
  sectionHeading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
