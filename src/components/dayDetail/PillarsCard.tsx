import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RubyText } from '@/components/ui/RubyText';
import { useTheme } from '@/context/ThemeContext';
import type { CalendarDay } from '@/domain/almanac';
import { useAlmanacTerms } from '@/hooks/useAlmanacTerms';

import { TermButton } from './TermButton';

const PILLAR_KINDS = ['yearPillar', 'monthPillar', 'dayPillar'] as const;
/** The largest at which three columns fit a 320-point screen. */
const MAX_TEXT_SCALE = 1.15;

export function PillarsCard({ day }: { day: CalendarDay }) {
  const { colors } = useTheme();
  const { categories, getPillarTerm } = useAlmanacTerms();

  return (
    <Card style={styles.card}>
      {PILLAR_KINDS.map((kind, index) => {
        const term = getPillarTerm(day[kind]);
        return (
          <TermButton
            key={kind}
            topic={{ kind }}
            labelParts={[categories[kind].label, term.label, term.gloss]}
            style={[styles.pillar, index > 0 && { borderLeftWidth: 1, borderColor: colors.surfaceRaised }]}
          >
            <AppText variant="small" color="textMuted" maxScale={MAX_TEXT_SCALE} style={styles.category}>
              {categories[kind].label}
            </AppText>
            <RubyText
              variant="headline"
              color={kind === 'dayPillar' ? 'accent' : 'text'}
              maxScale={MAX_TEXT_SCALE}
            >
              {term.ruby}
            </RubyText>
            {term.gloss !== undefined && (
              <AppText variant="small" color="textMuted" align="center" maxScale={MAX_TEXT_SCALE}>
                {term.gloss}
              </AppText>
            )}
          </TermButton>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, flexDirection: 'row', gap: 0 },
  pillar: { flex: 1, alignItems: 'center' },
  category: { marginBottom: 4 },
});
