import type { CountedName, NameTotal } from '@/domain/fortune';

export interface NameRow {
  /** `null` for the stroke that a one-character family or given name gains (霊数). */
  character: string | null;
  strokeCount: number;
}

export interface RowSpan {
  firstIndex: number;
  lastIndex: number;
}

export interface NameLayout {
  rows: NameRow[];
  /** The rows at the two ends of each total's bracket. */
  spans: Record<Exclude<NameTotal, 'whole'>, RowSpan>;
}

const ADDED_STROKE_ROW: NameRow = { character: null, strokeCount: 1 };

/** The name from top to bottom. An added stroke lies at its outer end. */
export function getNameLayout({
  familyName,
  givenName,
}: Pick<CountedName, 'familyName' | 'givenName'>): NameLayout {
  const familyRows = familyName.length === 1 ? [ADDED_STROKE_ROW, ...familyName] : familyName;
  const givenRows = givenName.length === 1 ? [...givenName, ADDED_STROKE_ROW] : givenName;
  const rows = [...familyRows, ...givenRows];
  const givenIndex = familyRows.length;
  const lastIndex = rows.length - 1;
  return {
    rows,
    spans: {
      heaven: { firstIndex: 0, lastIndex: givenIndex - 1 },
      person: { firstIndex: givenIndex - 1, lastIndex: givenIndex },
      earth: { firstIndex: givenIndex, lastIndex },
      outer: { firstIndex: 0, lastIndex },
    },
  };
}
