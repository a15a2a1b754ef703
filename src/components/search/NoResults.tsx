import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';

interface NoResultsProps {
  isFiltered: boolean;
  onClearFilters(): void;
  onOpenPeriod(): void;
}

export function NoResults({ isFiltered, onClearFilters, onOpenPeriod }: NoResultsProps) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="search"
      title={t('search.empty.title')}
      message={t(isFiltered ? 'search.empty.filtered' : 'search.empty.unfiltered')}
    >
      {isFiltered && <Button label={t('search.filters.clear')} onPress={onClearFilters} />}
      <Button
        label={t('search.empty.changePeriod')}
        appearance={isFiltered ? 'secondary' : 'primary'}
        onPress={onOpenPeriod}
      />
    </StatusMessage>
  );
}
