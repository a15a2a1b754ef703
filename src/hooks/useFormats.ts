import { useLanguage } from '@/context/LanguageContext';
import { getFormats, type Formats } from '@/locales/formats';

export function useFormats(): Formats {
  return getFormats(useLanguage());
}
