import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { Term } from '@/types/term';

/** A term's English meaning. Its romanised name leads when no reading above the kanji gives it. */
export function GlossText({ term: { label, gloss = label } }: { term: Term }) {
  const { isFuriganaVisible } = useTheme();
  return <AppText>{isFuriganaVisible || gloss === label ? gloss : `${label} · ${gloss}`}</AppText>;
}
