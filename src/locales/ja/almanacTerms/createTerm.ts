import { stripRuby } from '@/locales/ruby';
import type { Term } from '@/types/term';

/** @param ruby Markup such as `{寅|とら}の{日|ひ}`; its base text becomes the label. */
export function createTerm(ruby: string): Term {
  return { ruby, label: stripRuby(ruby) };
}
