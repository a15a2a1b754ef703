import { getNoteLength, normalizeNote } from './note';

it('trims half-width and full-width spaces', () => {
  expect(normalizeNote('\u3000入籍 ')).toBe('入籍');
});

it('joins pasted lines with one space', () => {
  expect(normalizeNote('区役所 \r\n\n10時')).toBe('区役所 10時');
});

it('keeps quotes, emoji and percent signs', () => {
  expect(normalizeNote(`O'Hara "100%" 👨‍👩‍👧`)).toBe(`O'Hara "100%" 👨‍👩‍👧`);
});

it('counts a character outside the basic plane once', () => {
  expect(getNoteLength('𠮷田🌸')).toBe(3);
});
