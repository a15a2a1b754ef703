import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_YEARS, type SearchParametersError } from '@/domain/search';
import { MAX_YEAR, MIN_YEAR } from '@/domain/time';

import { useFormats } from './useFormats';

/** The values that the texts about a search's limits interpolate. */
export const SEARCH_LIMITS = { minYear: MIN_YEAR, maxYear: MAX_YEAR, maxYearCount: MAX_SEARCH_YEARS };

/** Returns a function that names the cause of an invalid period or purpose. */
export function useSearchErrorMessage(): (error: SearchParametersError) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  return (error) =>
    error.kind === 'tooLong'
      ? t('search.errors.tooLong', { ...SEARCH_LIMITS, latestEndDate: formatDate(error.latestEndDate) })
      : t(`search.errors.${error.kind}`, SEARCH_LIMITS);
}
