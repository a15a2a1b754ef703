import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { FortuneMethod } from '@/domain/fortune';
import type { Fortune } from '@/services/fortune';

import { ElementBars } from './ElementBars';
import { NameDiagram } from './NameDiagram';
import { NumberDiagram } from './NumberDiagram';
import { PalaceDetail } from './PalaceDetail';
import { PalaceGrid } from './PalaceGrid';
import { PillarColumns } from './PillarColumns';
import { SanmeigakuGrid } from './SanmeigakuGrid';
import { TenchusatsuRow } from './TenchusatsuRow';
import { TransformationTiles } from './TransformationTiles';
import { ZodiacWheel } from './ZodiacWheel';

export function MethodChart({ method, fortune }: { method: FortuneMethod; fortune: Fortune }) {
  const { t } = useTranslation();
  const { charts, inputs, today } = fortune;
  const { fourPillars, nameAnalysis, sanmeigaku, ziwei } = charts;

  switch (method) {
    case 'combined':
      return (
        <>
          <SanmeigakuGrid chart={sanmeigaku} />
          {ziwei.kind === 'palaces' && <PalaceDetail placement={ziwei} palace={ziwei.lifePalace} isCompact />}
          <ElementBars counts={fourPillars.elementCounts} />
        </>
      );
    case 'sun':
      return <ZodiacWheel signs={inputs.sun.sunSigns} />;
    case 'moon':
      return <ZodiacWheel signs={inputs.moon.moonSigns} />;
    case 'fourPillars':
      return (
        <>
          <PillarColumns pillars={fourPillars.pillars} />
          <ElementBars counts={fourPillars.elementCounts} />
        </>
      );
    case 'numerology':
      return (
        <NumberDiagram
          lifePathNumber={charts.numerology.lifePathNumber}
          personalNumbers={today.personalNumbers}
        />
      );
    case 'sanmeigaku':
      return (
        <>
          <SanmeigakuGrid chart={sanmeigaku} />
          <TenchusatsuRow chart={sanmeigaku} />
          <AppText variant="caption" color="textMuted">
            {t('fortune.chart.energy')}
          </AppText>
          <ElementBars counts={sanmeigaku.energy} />
        </>
      );
    case 'nameAnalysis':
      return nameAnalysis.kind === 'counted' && <NameDiagram chart={nameAnalysis} />;
    case 'ziwei':
      return ziwei.kind === 'palaces' ? (
        <PalaceGrid placement={ziwei} />
      ) : (
        <TransformationTiles stars={ziwei.transformedStars} />
      );
  }
}
