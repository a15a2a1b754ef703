import type { RubySegment } from '@/locales/ruby';

/** A Latin word or number, or any one other character. */
const TOKEN_PATTERN = /[!-~\u00A0-\u024F’]+|[^]/gu;
const NO_BREAK_BEFORE_PATTERN =
  /^[\s、。，．・：；？！）」』】〉》ー〜々…ぁぃぅぇぉっゃゅょァィゥェォッャュョ,.:;?!)”’]/;
const NO_BREAK_AFTER_PATTERN = /[（「『【〈《(“‘]$/;

/** Groups segments into the runs between which a line may break. */
export function splitIntoUnbreakableRuns(segments: RubySegment[]): RubySegment[][] {
  const tokens = segments.flatMap((segment) =>
    segment.reading === null
      ? (segment.text.match(TOKEN_PATTERN) ?? []).map((text) => ({ text, reading: null }))
      : [segment],
  );

  const runs: RubySegment[][] = [];
  let currentRun: RubySegment[] = [];
  for (const token of tokens) {
    const previous = currentRun[currentRun.length - 1];
    if (
      !previous ||
      !(NO_BREAK_BEFORE_PATTERN.test(token.text) || NO_BREAK_AFTER_PATTERN.test(previous.text))
    ) {
      currentRun = [token];
      runs.push(currentRun);
    } else if (previous.reading === null && token.reading === null) {
      previous.text += token.text;
    } else {
      currentRun.push(token);
    }
  }
  return runs;
}
