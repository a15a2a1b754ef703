import type * as FortuneService from './index';

/** For modules that are evaluated at start-up, which the charts and the writers must stay out of. */
export function loadFortuneService(): typeof FortuneService {
  return require('@/services/fortune');
}
