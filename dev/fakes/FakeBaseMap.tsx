import { memo } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { useLanguage } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import type { Municipality } from '@/domain/profile';
import { listMunicipalities } from '@/services/municipalities';
import { FONTS } from '@/theme';
import type { Language } from '@/types/language';

import japanOutline from '../assets/japanOutline.json';
import { createLinePath, type Point, type Projection, type Size } from './fakeMapProjection';

const MAP_PALETTES = {
  dark: { sea: '#16222D', land: '#2E2C2A', border: '#423F3C', label: '#8F8A83' },
  light: { sea: '#C9DDE6', land: '#EDE6D6', border: '#D6CDB9', label: '#756D62' },
};

const LABEL_SPACING = { x: 84, y: 52 };
const LABEL_MARGIN = 28;
const TOKYO_CODE = '13101';

interface CityLabel extends Point {
  code: string;
  name: string;
}

/** A prefecture's capital has the code 101 or 201; its other cities follow, and its towns start at 301. */
function getLabelRank({ code, name }: Municipality): number {
  const localCode = Number(code.slice(2));
  if (code === TOKYO_CODE) return 0;
  if (localCode === 101) return 1;
  return name.endsWith('区') ? localCode + 110 : localCode;
}

function getCityName({ code, name, englishName }: Municipality, language: Language): string {
  if (code === TOKYO_CODE) return { ja: '東京', en: 'Tokyo' }[language];
  return language === 'ja' ? name.replace(/(?<=.)市.*区$|[市町村]$/, '') : englishName.replace(/^.*, /, '');
}

function selectCityLabels({ project }: Projection, { width, height }: Size, language: Language): CityLabel[] {
  const labels: CityLabel[] = [];
  const cities = [...listMunicipalities()].sort(
    (first, second) => getLabelRank(first) - getLabelRank(second),
  );
  for (const city of cities) {
    const { x, y } = project(city);
    if (Math.min(x, y, width - x, height - y) < LABEL_MARGIN) continue;

    const name = getCityName(city, language);
    const hasConflict = labels.some(
      (label) =>
        label.name === name ||
        (Math.abs(label.x - x) < LABEL_SPACING.x && Math.abs(label.y - y) < LABEL_SPACING.y),
    );
    if (!hasConflict) labels.push({ code: city.code, name, x, y });
  }
  return labels;
}

function createOutlinePath(lines: number[][][], projection: Projection): string {
  return lines
    .map((line) => line.map(([lon = NaN, lat = NaN]) => ({ lat, lon })))
    .map((line) => createLinePath(line, projection))
    .join('');
}

/** Japan's coast, prefecture borders and city names, in place of map tiles. */
export const FakeBaseMap = memo(function FakeBaseMap(props: { projection: Projection; size: Size }) {
  const { projection, size } = props;
  const palette = MAP_PALETTES[useTheme().scheme];
  const language = useLanguage();
  return (
    <G>
      <Rect {...size} fill={palette.sea} />
      <Path d={createOutlinePath(japanOutline.coastlines, projection)} fill={palette.land} />
      <Path d={createOutlinePath(japanOutline.borders, projection)} fill="none" stroke={palette.border} />
      {selectCityLabels(projection, size, language).map(({ code, name, x, y }) => (
        <Text
          key={code}
          x={x}
          y={y + 18}
          fill={palette.label}
          fontFamily={FONTS.sans}
          fontSize={10}
          textAnchor="middle"
        >
          {name}
        </Text>
      ))}
    </G>
  );
});
