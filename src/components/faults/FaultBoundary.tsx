import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { isSupportedDate, MAX_YEAR, MIN_YEAR } from '@/domain/time';
import { useToday } from '@/hooks/useToday';

import { FaultScreen } from './FaultScreen';

/** Shows a message in place of `children` after a render error, or while the clock is out of range. */
export function FaultBoundary({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const today = useToday();

  if (!isSupportedDate(today)) {
    return (
      <FaultScreen
        icon="time-outline"
        title={t('faults.clock.title')}
        message={t('faults.clock.message', { minYear: MIN_YEAR, maxYear: MAX_YEAR })}
      />
    );
  }
  return <ErrorBoundary FallbackComponent={RenderFault}>{children}</ErrorBoundary>;
}

function RenderFault({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <FaultScreen
      icon="alert-circle-outline"
      title={t('faults.render.title')}
      message={t('faults.render.message')}
    >
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </FaultScreen>
  );
}
