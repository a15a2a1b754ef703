/** A traditional term as one language writes it. */
export interface Term {
  /** Ruby markup: `{天赦日|てんしゃにち}` in Japanese, `{天赦日|tenshanichi}` in English. */
  ruby: string;
  /** Plain text for cells, chips and screen readers: 天赦日, Tenshanichi. */
  label: string;
  /** A plain translation shown beside the kanji; English only. */
  gloss?: string;
}
