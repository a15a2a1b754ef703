import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { getCyclicItem } from '@/domain/cycle';
import { getEpochDay } from '@/domain/time';
import { useOpenDrawerScreen } from '@/hooks/useOpenDrawerScreen';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme';

/** The banner is pinned, so very large text would take the screen from the content. */
const MAX_TEXT_SCALE = 1.3;

/** Advertises one of the app's own features each day. */
export function HouseAdSlot() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openDrawerScreen = useOpenDrawerScreen();
  const ads = [
    { id: 'luckyDaySearch', icon: 'search', open: () => navigation.navigate('LuckyDaySearch') },
    { id: 'ehoMap', icon: 'navigate', open: () => openDrawerScreen({ screen: 'EhoMap' }) },
    { id: 'articles', icon: 'book', open: () => openDrawerScreen({ screen: 'Articles' }) },
  ] as const;
  const { id, icon, open } = getCyclicItem(ads, getEpochDay(useToday()));
  const title = t(`ad.${id}.title`);
  const message = t(`ad.${id}.message`);

  return (
    <Touchable label={`${t('ad.label')}, ${title}, ${message}`} style={styles.banner} onPress={open}>
      <View style={[styles.icon, { backgroundColor: colors.accentSurface }]}>
        <Icon name={icon} size={18} color="accent" />
      </View>
      <View style={styles.texts}>
        <AppText variant="captionBold" maxScale={MAX_TEXT_SCALE}>
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {message}
        </AppText>
      </View>
      <View style={[styles.label, { borderColor: colors.textMuted }]}>
        <AppText variant="small" color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {t('ad.label')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  icon: { width: 34, height: 34, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
  label: { paddingHorizontal: 5, paddingVertical: 1, borderWidth: 1, borderRadius: 4 },
});
