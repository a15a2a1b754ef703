export interface RubySegment {
  text: string;
  reading: string | null;
}

const RUBY_PATTERN = /\{([^{}|]+)\|([^{}|]+)\}/g;

/** Splits markup such as `{土用|どよう}の{丑|うし}` into its segments, in order. */
export function parseRuby(markup: string): RubySegment[] {
  // With two capture groups, `split` yields plain text, base text and reading in turn.
  const parts = markup.split(RUBY_PATTERN);
  return parts.flatMap((text, index) => {
    if (text === '' || index % 3 === 2) return [];
    return { text, reading: index % 3 === 1 ? (parts[index + 1] ?? null) : null };
  });
}

export function stripRuby(markup: string): string {
  return markup.replace(RUBY_PATTERN, '$1');
}
