import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { rowStyle, RowText } from '@/components/ui/RowText';
import { RubyText } from '@/components/ui/RubyText';
import { Touchable } from '@/components/ui/Touchable';
import type { FortuneMethod } from '@/domain/fortune';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { SPACING } from '@/theme';

export function GlossaryAccordion({ method }: { method: FortuneMethod }) {
  const { t } = useTranslation();
  const { glossary } = useFortuneTexts().methods[method];
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <Touchable
        label={t('fortune.glossary')}
        aria-expanded={isExpanded}
        style={rowStyle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name="book-outline" color="textMuted" />
        <RowText title={t('fortune.glossary')} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <RubyText variant="paragraph" style={styles.text}>
          {glossary}
        </RubyText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: SPACING.gap },
});
