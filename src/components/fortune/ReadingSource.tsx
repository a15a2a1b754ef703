import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFortuneColors } from '@/hooks/useFortuneColors';
import type { FortuneReading } from '@/services/fortune';
import { RADII, SIZES, SPACING } from '@/theme';

interface ReadingSourceProps {
  source: FortuneReading['source'];
  isGenerating: boolean;
}

/** Says who wrote the text below it. */
export function ReadingSource({ source, isGenerating }: ReadingSourceProps) {
  const { t } = useTranslation();
  const colors = useFortuneColors();
  return (
    <View style={styles.row}>
      {isGenerating ? (
        <ActivityIndicator aria-hidden color={colors.fortune} />
      ) : (
        <Icon
          name={source === 'ai' ? 'hardware-chip-outline' : 'document-text-outline'}
          size={18}
          color="textMuted"
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {t(`fortune.source.${isGenerating ? 'generating' : source}`)}
      </AppText>
    </View>
  );
}

/** Replaces `ReadingSource` at the same height, so that the text below does not move. */
export function ShowAiTextButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const colors = useFortuneColors();
  const label = t('fortune.source.showAi');
  useAnnouncement(label);
  return (
    <Touchable
      label={label}
      style={[styles.row, styles.button, { backgroundColor: colors.fortuneRaised }]}
      onPress={onPress}
    >
      <Icon name="hardware-chip-outline" size={18} color={colors.fortune} />
      <AppText variant="captionBold" style={styles.text}>
        {label}
      </AppText>
      <Icon name="swap-horizontal" size={18} color={colors.fortune} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
  },
  button: { borderRadius: RADII.sheet },
  text: { flex: 1 },
});
