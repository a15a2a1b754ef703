import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, useFontStyle } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useLanguage } from '@/context/LanguageContext';
import { useFortune } from '@/hooks/useFortune';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import { useOpenDrawerScreen } from '@/hooks/useOpenDrawerScreen';
import { useToday } from '@/hooks/useToday';
import { stripRuby } from '@/locales/ruby';
import { loadFortuneService } from '@/services/fortune/loadFortuneService';
import { SPACING } from '@/theme';

/** The card has this many lines before its text is computed, so that it keeps its height. */
const RESERVED_LINE_COUNT = 2;

/** One line of today's combined reading; without a birth date, an invitation to Fortune. */
export function FortuneTeaser() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openDrawerScreen = useOpenDrawerScreen();
  const colors = useFortuneColors();
  const { lineHeight } = useFontStyle('body');
  const fortune = useFortune(useToday());

  const title = t('fortune.teaser.title');
  const notFact = t('fortune.teaser.notFact');
  const line =
    fortune === null
      ? t('fortune.teaser.invitation')
      : fortune && stripRuby(loadFortuneService().writeTeaser(fortune.inputs.combined, language));

  const openFortune = () =>
    fortune === null
      ? openDrawerScreen({ screen: 'Fortune' })
      : navigation.navigate('FortuneReading', { method: 'combined' });

  return (
    <PressableCard
      label={[title, notFact, line].filter(Boolean).join(', ')}
      backgroundColor={colors.fortuneSurface}
      style={styles.card}
      onPress={openFortune}
    >
      <View style={styles.heading}>
        <Icon name="sparkles" size={16} color={colors.fortune} />
        <AppText variant="captionBold" color={colors.fortune} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="small" color={colors.fortune}>
          {notFact}
        </AppText>
      </View>
      <View style={[styles.line, { minHeight: lineHeight * RESERVED_LINE_COUNT }]}>
        <AppText style={styles.text}>{line}</AppText>
        <Icon name="chevron-forward" size={18} color={colors.fortune} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: SPACING.gap },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  text: { flex: 1 },
});
