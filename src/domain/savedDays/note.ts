export const MAX_NOTE_LENGTH = 60;

/** Trims `text` and joins pasted lines with a space. Every other character stays as typed. */
export function normalizeNote(text: string): string {
  return text.trim().replace(/\s*[\r\n]\s*/g, ' ');
}

/** In code points after normalisation, so 𠮷 and 🌸 each count as one. */
export function getNoteLength(text: string): number {
  return [...normalizeNote(text)].length;
}
