import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useSystemActions } from '@/hooks/useSystemActions';
import { JMA_FORECAST_PAGE_URL } from '@/services/weather';
import { TEXT_VARIANTS } from '@/theme';

interface WeatherCreditProps {
  /** A first line, for which the touch target has room, so that it moves nothing when it appears. */
  note?: string;
}

/** JMA's terms require the source with a link, and a statement that the data was processed. */
export function WeatherCredit({ note }: WeatherCreditProps) {
  const { t } = useTranslation();
  const { openWebPage } = useSystemActions();
  return (
    <Touchable
      role="link"
      label={[note, t('weather.source'), t('weather.processed')].filter(Boolean).join(', ')}
      style={styles.link}
      onPress={() => openWebPage(JMA_FORECAST_PAGE_URL)}
    >
      {note !== undefined && <AppText variant="small">{note}</AppText>}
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
  link: { minHeight: 3 * TEXT_VARIANTS.small.lineHeight, flexShrink: 1, justifyContent: 'center' },
  source: { textDecorationLine: 'underline' },
});
