import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getTranslucentColor } from '@/components/map/mapStyle';
import type { StyledSector } from '@/components/map/types';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { getDirectionIndex, getSectors, type DirectionSystem } from '@/domain/direction';
import { getPointTerm } from '@/locales/directionTerms';
import { getShortPointName } from '@/locales/getShortPointName';
import { RADII, SIZES } from '@/theme';

import { getDialBearingDeg, getDialOffset, getDialViewBox, getSectorPath } from './dialGeometry';

const DIAL_SIZE = 304;
const FACE_RADIUS = DIAL_SIZE / 2 - 1;
/** 24 touch targets do not fit one ring, so every second one sits on the inner ring. */
const RING_RADII = { single: 118, outer: 128, inner: 88 };
const HUB_RADIUS = 22;

function getRingRadius(system: DirectionSystem, directionIndex: number): number {
  if (system !== 24) return RING_RADII.single;
  return directionIndex % 2 === 0 ? RING_RADII.outer : RING_RADII.inner;
}

interface CompassDialProps {
  system: DirectionSystem;
  selectedSectors: readonly StyledSector[];
  onToggle(directionIndex: number): void;
}

export function CompassDial({ system, selectedSectors, onToggle }: CompassDialProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const pressedBearingDeg = useRef(0);
  const points = getSectors(system).map((sector) => ({
    sector,
    color: selectedSectors.find(({ centerDeg }) => centerDeg === sector.centerDeg)?.color,
  }));

  return (
    <View style={styles.dial}>
      {/* A tap anywhere in a sector toggles it. Screen readers use the checkboxes below. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.face}
        onPressIn={({ nativeEvent: { locationX, locationY } }) => {
          pressedBearingDeg.current = getDialBearingDeg(locationX - DIAL_SIZE / 2, locationY - DIAL_SIZE / 2);
        }}
        onPress={() => onToggle(getDirectionIndex(system, pressedBearingDeg.current))}
      >
        <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={getDialViewBox(DIAL_SIZE)}>
          <Circle r={FACE_RADIUS} fill={colors.background} />
          {points.map(({ sector, color }) => (
            <Path
              key={sector.centerDeg}
              d={getSectorPath(sector, FACE_RADIUS)}
              fill={color ? getTranslucentColor(color) : 'none'}
              stroke={colors.surfaceRaised}
            />
          ))}
          <Circle r={HUB_RADIUS} fill={colors.surface} stroke={colors.surfaceRaised} />
          <Path d="M0 -16L5 0H-5Z" fill={colors.accent} />
          <Path d="M0 16L5 0H-5Z" fill={colors.textMuted} />
        </Svg>
      </Pressable>
      {points.map(({ sector, color }, directionIndex) => {
        const { x, y } = getDialOffset(sector.centerDeg, getRingRadius(system, directionIndex));
        const centerOffset = (DIAL_SIZE - SIZES.touchTarget) / 2;
        return (
          <Touchable
            key={sector.centerDeg}
            role="checkbox"
            label={`${getPointTerm(language, system, directionIndex).label}, ${sector.centerDeg}°`}
            aria-checked={color !== undefined}
            style={[styles.target, { left: centerOffset + x, top: centerOffset + y }]}
            onPress={() => onToggle(directionIndex)}
          >
            <View style={[styles.point, { backgroundColor: color ?? colors.surfaceRaised }]}>
              <AppText
                variant={system === 12 || system === 24 ? 'term' : 'bodyBold'}
                color={color ? 'background' : 'text'}
                maxScale={1}
              >
                {getShortPointName(t, system, directionIndex)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignSelf: 'center' },
  face: { borderRadius: RADII.pill, pointerEvents: 'box-only' },
  target: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderRadius: RADII.pill,
  },
  point: { flex: 1, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
