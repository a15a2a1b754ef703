import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { YearField } from '@/components/almanac/YearField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_YEAR } from '@/domain/time';

import { EhoSummary } from './EhoSummary';

interface EhoYearSheetProps {
  year: number;
  isCurrentYear: boolean;
  /** `undefined` selects the current year. */
  onSelect(year: number | undefined): void;
  onClose(): void;
}

export function EhoYearSheet({ year, isCurrentYear, onSelect, onClose }: EhoYearSheetProps) {
  const { t } = useTranslation();
  const initialYear = Math.max(year, MIN_YEAR);
  const [typedYear, setTypedYear] = useState<number | null>(initialYear);

  return (
    <Sheet title={t('map.eho.chooseYear')} onClose={onClose}>
      <YearField initialYear={initialYear} onChange={setTypedYear} />
      {typedYear !== null && (
        <Card backgroundColor="background">
          <EhoSummary isWide year={typedYear} />
          <InlineMessage kind="info">{t('map.eho.yearRule')}</InlineMessage>
        </Card>
      )}
      <Button
        label={t('map.eho.showYear')}
        disabled={typedYear === null}
        onPress={() => typedYear !== null && onSelect(typedYear)}
      />
      {!isCurrentYear && (
        <Button
          appearance="secondary"
          label={t('map.eho.showCurrentYear')}
          onPress={() => onSelect(undefined)}
        />
      )}
    </Sheet>
  );
}
