import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { RubyText } from '@/components/ui/RubyText';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/context/LanguageContext';
import type { InputRow } from '@/services/fortune';
import { SPACING } from '@/theme';

/** The values are computed facts, so the table takes none of the fortune colours. */
export function InputsTable({ rows }: { rows: InputRow[] }) {
  const { t } = useTranslation();
  // English values carry their glosses, which are too long for the serif.
  const valueVariant = useLanguage() === 'ja' ? 'term' : 'body';
  return (
    <Section title={t('fortune.inputsUsed')}>
      <ListCard>
        {rows.map(({ label, value }) => (
          <View key={label} style={styles.row}>
            <RubyText variant="caption" color="textMuted" align="left">
              {label}
            </RubyText>
            <RubyText variant={valueVariant} align="right" style={styles.value}>
              {value}
            </RubyText>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.gap,
  },
  value: { flexGrow: 1 },
});
