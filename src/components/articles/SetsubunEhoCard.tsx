import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RubyText } from '@/components/ui/RubyText';
import { TermText } from '@/components/ui/TermText';
import { useLanguage } from '@/context/LanguageContext';
import { getEhoBearingDeg } from '@/domain/direction';
import { useOpenDrawerScreen } from '@/hooks/useOpenDrawerScreen';
import { getDirectionTerms } from '@/locales/directionTerms';
import { SPACING } from '@/theme';

/** The ehō of the year that starts on the day after the Setsubun of the Gregorian `year`. */
export function SetsubunEhoCard({ year }: { year: number }) {
  const { t } = useTranslation();
  const openDrawerScreen = useOpenDrawerScreen();
  const bearingDeg = getEhoBearingDeg(year);
  const point = getDirectionTerms(useLanguage()).ehoPoints[bearingDeg];

  return (
    <Card>
      <View style={styles.texts}>
        <RubyText variant="captionBold" color="textMuted" role="heading">
          {t('articles.eho.title', { year })}
        </RubyText>
        <View style={styles.direction}>
          <TermText term={point} variant="title" />
          <AppText variant="title" color="accent">{`${bearingDeg}°`}</AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {t('articles.eho.note')}
        </AppText>
      </View>
      <Button
        isCompact
        appearance="secondary"
        icon="compass-outline"
        label={t('articles.eho.openMap')}
        onPress={() => openDrawerScreen({ screen: 'EhoMap', params: { year: String(year) } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 4 },
  direction: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.tight },
});
