import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, useFontStyle } from '@/components/ui/AppText';
import { RubyText } from '@/components/ui/RubyText';
import { Touchable } from '@/components/ui/Touchable';
import { getPalaceAt, type Palace, type ZiweiPlacement } from '@/domain/fortune';
import { getBranch, type Branch } from '@/domain/sexagenary';
import { useFormats } from '@/hooks/useFormats';
import { useFortuneTexts } from '@/hooks/useFortuneTexts';
import { RADII } from '@/theme';

import { CELL_GAP, useCellColors } from './ChartCell';
import { PalaceDetail } from './PalaceDetail';
import { useChartScale } from './useChartScale';

const MIN_WIDTH = 240;
const ROW_HEIGHT = 88;

/** The traditional ring, clockwise from the top left of a 4 × 4 grid. */
const CELLS: readonly (readonly [branch: Branch, rowIndex: number, columnIndex: number])[] = [
  ['巳', 0, 0],
  ['午', 0, 1],
  ['未', 0, 2],
  ['申', 0, 3],
  ['酉', 1, 3],
  ['戌', 2, 3],
  ['亥', 3, 3],
  ['子', 3, 2],
  ['丑', 3, 1],
  ['寅', 3, 0],
  ['卯', 2, 0],
  ['辰', 1, 0],
];

interface PalaceCellProps {
  palace: Palace;
  isSelected: boolean;
  scale: number;
  onPress(): void;
}

function PalaceCell({ palace, isSelected, scale, onPress }: PalaceCellProps) {
  const { formatList } = useFormats();
  const { terms } = useFortuneTexts();
  const { background, primary, secondary } = useCellColors()[isSelected ? 'strong' : 'normal'];
  // Reserved without minor stars too, so that the major stars of a row are level.
  const { lineHeight: minorLineHeight } = useFontStyle('furigana', scale);
  const name = terms.palaces[palace.name].label;
  const minorStars = [...palace.auspiciousStars, ...palace.maleficStars];
  const starLabels = [...palace.majorStars, ...minorStars].map((star) => terms.ziweiStars[star].label);
  const textProps = { align: 'center', maxScale: scale } as const;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={formatList([name, ...starLabels])}
      style={[styles.cell, { backgroundColor: background }]}
      onPress={onPress}
    >
      <AppText {...textProps} variant="smallBold" color={secondary}>
        {name}
      </AppText>
      <View style={styles.majorStars}>
        {palace.majorStars.map((star) => (
          <AppText key={star} {...textProps} variant="smallTerm" color={primary}>
            {star}
          </AppText>
        ))}
      </View>
      <AppText {...textProps} variant="furigana" color={secondary} style={{ minHeight: minorLineHeight }}>
        {minorStars.length > 2 ? `${minorStars[0]} +${minorStars.length - 1}` : minorStars.join(' ')}
      </AppText>
    </Touchable>
  );
}

/** The twelve palaces, with the selected one's stars in full below them. */
export function PalaceGrid({ placement }: { placement: ZiweiPlacement }) {
  const { t } = useTranslation();
  const { terms } = useFortuneTexts();
  const [selectedBranch, setSelectedBranch] = useState(getBranch(placement.lifePalace.pillar));
  const scale = useChartScale(MIN_WIDTH);
  const rowHeight = ROW_HEIGHT * scale;
  const bureau = terms.bureaus[placement.bureau.element];

  return (
    <>
      <View role="radiogroup" style={[styles.grid, { height: 4 * rowHeight }]}>
        <View style={styles.center}>
          <RubyText variant="title" align="center" maxScale={scale}>
            {bureau.ruby}
          </RubyText>
          {bureau.gloss !== undefined && (
            <AppText variant="caption" align="center" maxScale={scale}>
              {bureau.gloss}
            </AppText>
          )}
          <AppText variant="small" color="textMuted" align="center" maxScale={scale}>
            {t('fortune.chart.selectPalace')}
          </AppText>
        </View>
        {CELLS.map(([branch, rowIndex, columnIndex]) => (
          <View
            key={branch}
            style={[
              styles.slot,
              { height: rowHeight, top: rowIndex * rowHeight, left: `${columnIndex * 25}%` },
            ]}
          >
            <PalaceCell
              palace={getPalaceAt(placement, branch)}
              isSelected={branch === selectedBranch}
              scale={scale}
              onPress={() => setSelectedBranch(branch)}
            />
          </View>
        ))}
      </View>
      <PalaceDetail placement={placement} palace={getPalaceAt(placement, selectedBranch)} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_GAP / 2, alignItems: 'center', justifyContent: 'center' },
  center: { width: '44%', alignItems: 'center', gap: CELL_GAP },
  slot: { position: 'absolute', width: '25%', padding: CELL_GAP / 2 },
  cell: { flex: 1, paddingVertical: 5, borderRadius: RADII.input },
  majorStars: { flex: 1, justifyContent: 'center' },
});
