import type { RubySegment } from '@/locales/ruby';
import { TEXT_VARIANTS } from '@/theme';

export type TextAlign = 'left' | 'center' | 'right';

const LATIN_WIDTH_EM = 0.52;
/** The widest reading that fits a card's row on a 320-point screen. */
const MAX_READING_WIDTH = 210;

function estimateWidthEm(reading: string | null): number {
  return reading === null ? 0 : reading.length * (/[ぁ-ヿ]/.test(reading) ? 1 : LATIN_WIDTH_EM);
}

/** Lowers `maxScale` until the longest reading of `segments` fits a narrow screen. */
export function getReadingMaxScale(
  segments: RubySegment[],
  maxScale: number = TEXT_VARIANTS.furigana.maxScale,
): number {
  const longestWidthEm = Math.max(0, ...segments.map(({ reading }) => estimateWidthEm(reading)));
  return Math.min(maxScale, MAX_READING_WIDTH / (longestWidthEm * TEXT_VARIANTS.furigana.fontSize));
}

interface RubyContext {
  segments: RubySegment[];
  align?: TextAlign;
  baseFontSize: number;
  readingFontSize: number;
}

/**
 * As in print, a reading is centred on its base text. One that is wider overhangs a neighbour without
 * a reading by up to half a kana, and lies flush with its base text at the aligned edge of the text.
 */
export function getSegmentLayout(
  segment: RubySegment,
  { segments, align = 'center', baseFontSize, readingFontSize }: RubyContext,
) {
  const index = segments.indexOf(segment);
  const minWidth = estimateWidthEm(segment.reading) * readingFontSize;
  const excessWidth = Math.max(0, minWidth - segment.text.length * baseFontSize);
  const isAtAlignedEdge = index === (align === 'left' ? 0 : segments.length - 1);
  const segmentAlign: TextAlign = excessWidth > 0 && isAtAlignedEdge ? align : 'center';
  const overhang = Math.min(excessWidth, readingFontSize) / (segmentAlign === 'center' ? 2 : 1);
  const getMargin = (neighbor: RubySegment | undefined) => (neighbor?.reading === null ? -overhang : 0);

  return {
    align: segmentAlign,
    minWidth,
    marginLeft: getMargin(segments[index - 1]),
    marginRight: getMargin(segments[index + 1]),
  };
}
