import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useSystemActions } from '@/hooks/useSystemActions';
import { JMA_FORECAST_PAGE_URL } from '@/services/weather';
import { SIZES } from '@/theme';

/** JMA's terms require the source with a link, and a statement that the data was processed. */
export function WeatherCredit() {
  const { t } = useTranslation();
  const { openWebPage } = useSystemActions();
  return (
    <Touchable
      role="link"
      label={`${t('weather.source')}, ${t('weather.processed')}`}
      style={styles.link}
      onPress={() => openWebPage(JMA_FORECAST_PAGE_URL)}
    >
      <AppText variant="small" color="textMuted" style={styles.source}>
        {t('weather.source')}
      </AppText>
      <AppText variant="small" color="textMuted">
        {t('weather.processed')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, flexShrink: 1, justifyContent: 'center' },
  source: { textDecorationLine: 'underline' },
});
