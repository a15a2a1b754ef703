import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { Rokuyo } from '@/domain/almanac';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';
import { parseRuby, stripRuby } from '@/locales/ruby';
import { RADII } from '@/theme';

const MAX_TEXT_SCALE = 1.2;

export function RokuyoSeal({ rokuyo }: { rokuyo: Rokuyo }) {
  const { colors, isFuriganaVisible } = useTheme();
  const terms = useAlmanacTerms();
  const { ruby, label } = terms.rokuyo[rokuyo];
  const kanji = stripRuby(ruby);
  const furigana = isFuriganaVisible ? parseRuby(ruby)[0]?.reading : null;
  // A romanised label is the term's name and not only its reading, so it stays when furigana is off.
  const caption = label === kanji ? furigana : label;
  const isTaian = rokuyo === 'taian';

  return (
    <View accessible role="img" aria-label={`${terms.categories.rokuyo.label} ${label}`} style={styles.seal}>
      <AppText variant="furigana" color="textMuted" maxScale={MAX_TEXT_SCALE}>
        {caption ?? '\u00A0'}
      </AppText>
      <View style={[styles.frame, { borderColor: isTaian ? colors.accent : colors.textMuted }]}>
        <AppText variant="title" color={isTaian ? 'accent' : 'text'} maxScale={MAX_TEXT_SCALE}>
          {[...kanji].join('\n')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { marginTop: 10, alignItems: 'center', gap: 3 },
  frame: { paddingHorizontal: 11, paddingVertical: 6, borderWidth: 2, borderRadius: RADII.input },
});
