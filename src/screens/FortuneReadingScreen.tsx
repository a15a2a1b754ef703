import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BadLinkScreen } from '@/components/faults/BadLinkScreen';
import { MethodReading } from '@/components/fortune/MethodReading';
import { MissingBirthDatePrompt } from '@/components/fortune/MissingFieldPrompt';
import { NotFactBanner } from '@/components/fortune/NotFactBanner';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { FORTUNE_METHODS } from '@/domain/fortune';
import { isOneOf } from '@/domain/isOneOf';
import { useFormats } from '@/hooks/useFormats';
import { useFortune } from '@/hooks/useFortune';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { useToday } from '@/hooks/useToday';
import type { StackRouteProps } from '@/types/routes';

export function FortuneReadingScreen({ route }: StackRouteProps<'FortuneReading'>) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormats();
  const { methods } = useFortuneTexts();
  const today = useToday();
  const [initialDate] = useState(today);
  const fortune = useFortune(today);

  const { method } = route.params;
  if (!isOneOf(FORTUNE_METHODS, method)) return <BadLinkScreen message={t('fortune.unknownMethod')} />;

  return (
    <Screen header={{ title: methods[method].title.label, leading: 'back' }}>
      {/* The key returns the scroll position to the top at midnight, where the message explains the new text. */}
      <ScrollContent key={today}>
        <NotFactBanner />
        {fortune && today !== initialDate && (
          <InlineMessage kind="info">
            {t('fortune.dateChanged', { date: formatMonthDay(today) })}
          </InlineMessage>
        )}
        {fortune === null && <MissingBirthDatePrompt />}
        {fortune && <MethodReading method={method} fortune={fortune} date={today} />}
      </ScrollContent>
    </Screen>
  );
}
