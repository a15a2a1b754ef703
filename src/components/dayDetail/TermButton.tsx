import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { Topic } from '@/locales/explanations';
import { stripRuby } from '@/locales/ruby';

import { useOpenTermSheet } from './TermSheetProvider';

interface TermButtonProps {
  /** `null` disables the button while its value is being computed. */
  topic: Topic | null;
  /** What a screen reader says, in order. A part may hold ruby markup, and an absent one is skipped. */
  labelParts: readonly (string | null | undefined)[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the explanation of `topic`. */
export function TermButton({ topic, labelParts, ...props }: TermButtonProps) {
  const { t } = useTranslation();
  const openTermSheet = useOpenTermSheet();
  return (
    <Touchable
      label={stripRuby(labelParts.filter(Boolean).join(', '))}
      accessibilityHint={t('dayDetail.explanationHint')}
      disabled={topic === null}
      onPress={() => topic && openTermSheet(topic)}
      {...props}
    />
  );
}
