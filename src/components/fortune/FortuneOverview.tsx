import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RubyText } from '@/components/ui/RubyText';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/context/LanguageContext';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { stripRuby } from '@/locales/ruby';
import { getInputRows, writeSummary, type Fortune } from '@/services/fortune';

import { SummaryCharts } from './charts/SummaryCharts';
import { InputsTable } from './InputsTable';
import { MethodTiles } from './MethodTiles';

/** The combined reading in brief with the values behind it, then the other methods. */
export function FortuneOverview({ fortune }: { fortune: Fortune }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const colors = useFortuneColors();
  const { title, subtitle } = useFortuneTexts().methods.combined;
  const summary = writeSummary(fortune.inputs.combined, language);
  const { dayPillar, centerStar, elementCounts, todayPillar } = fortune.inputs.combined;

  return (
    <>
      <PressableCard
        label={`${title.label}, ${stripRuby(summary)}`}
        backgroundColor={colors.fortuneSurface}
        onPress={() => navigation.navigate('FortuneReading', { method: 'combined' })}
      >
        <View style={styles.texts}>
          <RubyText variant="caption" color={colors.fortune} align="left">
            {subtitle}
          </RubyText>
          <AppText variant="title">{title.label}</AppText>
          <RubyText variant="paragraph">{summary}</RubyText>
        </View>
        <SummaryCharts charts={fortune.charts} />
        <View style={styles.link}>
          <AppText variant="captionBold" color={colors.fortune}>
            {t('fortune.readMore')}
          </AppText>
          <Icon name="chevron-forward" size={16} color={colors.fortune} />
        </View>
      </PressableCard>
      <InputsTable rows={getInputRows({ dayPillar, centerStar, elementCounts, todayPillar }, language)} />
      <Section title={t('fortune.otherReadings')}>
        <MethodTiles fortune={fortune} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
});
