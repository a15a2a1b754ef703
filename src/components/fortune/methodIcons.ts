import type { IconName } from '@/components/ui/Icon';
import type { FortuneMethod } from '@/domain/fortune';

export const METHOD_ICONS: Record<FortuneMethod, IconName> = {
  combined: 'layers-outline',
  sun: 'sunny-outline',
  moon: 'moon-outline',
  fourPillars: 'stats-chart-outline',
  numerology: 'calculator-outline',
  sanmeigaku: 'apps-outline',
  nameAnalysis: 'brush-outline',
  ziwei: 'planet-outline',
};
