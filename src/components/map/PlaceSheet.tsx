import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { getMapsUrl, type SectorResult } from '@/domain/places';
import { formatAngle, formatDistance } from '@/locales/mapFormats';
import { romanizePlaceName } from '@/locales/romanizePlaceName';
import { SPACING } from '@/theme';

import { CategoryIcon } from './CategoryIcon';
import type { ResultAppearance } from './types';
import { ValueRow } from './ValueRow';

interface PlaceSheetProps extends ResultAppearance {
  result: SectorResult;
  onClose(): void;
}

export function PlaceSheet({ result, color, sectorName, onClose }: PlaceSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { system } = useServices();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const { place, displayedBearingDeg } = result;
  const bearing = formatAngle(displayedBearingDeg);

  const openInMaps = () => {
    setHasOpenFailed(false);
    const url = getMapsUrl(place, Platform.OS === 'android' ? 'android' : 'ios');
    system.openUrl(url).catch(() => setHasOpenFailed(true));
  };

  const heading = (
    <View style={styles.heading}>
      <CategoryIcon category={place.category} color={color} />
      <View style={styles.names}>
        <AppText variant="title" role="heading" maxScale={1.2}>
          {place.name}
        </AppText>
        {place.kana !== null && (
          <AppText variant="caption" color="textMuted" maxScale={1.4}>
            {language === 'en' ? romanizePlaceName(place.kana) : place.kana}
          </AppText>
        )}
      </View>
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {hasOpenFailed && <InlineMessage kind="error">{t('notice.openFailed')}</InlineMessage>}
      <Button label={t('map.place.openInMaps')} icon="map-outline" onPress={openInMaps} />
    </View>
  );

  return (
    <Sheet title={place.name} heading={heading} footer={footer} onClose={onClose}>
      <ListCard backgroundColor="background">
        <ValueRow label={t('map.place.category')} value={t(`map.categories.${place.category}`)} />
        <ValueRow label={t('map.place.distance')} value={formatDistance(place.distanceKm)} />
        <ValueRow label={t('map.place.bearing')} value={sectorName ? `${sectorName} ${bearing}` : bearing} />
      </ListCard>
      {place.isApproximate && <InlineMessage kind="info">{t('map.place.approximateNote')}</InlineMessage>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  names: { flex: 1 },
  footer: { gap: SPACING.tight },
});
