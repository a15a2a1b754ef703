import { parseRuby, stripRuby } from '@/locales/ruby';
import type { Language } from '@/types/language';

import { DAILY_SECTIONS, type FortuneText } from './FortuneWriter';

/** The model sometimes answers with an apology in place of an error. */
const REFUSAL_PATTERN =
  /\bI(?:['’]m| am) (?:sorry|unable)|\bI (?:can['’]t|cannot|apologi[sz]e)|\bas an AI\b|申し訳(?:ありません|ございません)|(?:お答え|お手伝い|お応え|対応|提供|生成)(?:すること)?[はが]?できません/i;

const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const LATIN_LETTER_PATTERN = /[a-z]/gi;
const ENGLISH_WORD_PATTERN = /\b(?:you|your|the|and|to|of|is)\b/i;

function getCharacterShare(text: string, pattern: RegExp): number {
  return (text.match(pattern) ?? []).length / text.length;
}

/** Hiragana tells Japanese from Chinese, and common words tell English from other Latin-script languages. */
function isInLanguage(paragraphs: string[], language: Language): boolean {
  if (language === 'ja') {
    return paragraphs.every((paragraph) => getCharacterShare(paragraph, HIRAGANA_PATTERN) >= 0.15);
  }
  return (
    paragraphs.every((paragraph) => getCharacterShare(paragraph, LATIN_LETTER_PATTERN) >= 0.5) &&
    paragraphs.some((paragraph) => ENGLISH_WORD_PATTERN.test(paragraph))
  );
}

export function listParagraphs(text: FortuneText): string[] {
  return [...text.nature, ...DAILY_SECTIONS.map((section) => text[section])];
}

export function mapParagraphs(text: FortuneText, transform: (paragraph: string) => string): FortuneText {
  return {
    nature: text.nature.map(transform),
    overall: transform(text.overall),
    work: transform(text.work),
    money: transform(text.money),
    relationships: transform(text.relationships),
  };
}

/** False when a section is empty, is a refusal or is not in `language`. */
export function isUsableText(text: FortuneText, language: Language): boolean {
  const paragraphs = listParagraphs(text).map(stripRuby);
  return (
    text.nature.length > 0 &&
    isInLanguage(paragraphs, language) &&
    !paragraphs.some((paragraph) => REFUSAL_PATTERN.test(paragraph))
  );
}

/**
 * Gives the terms in `plainText` the furigana that they have in `referenceMarkup`. Only a whole run of kanji
 * matches, so that the reading of 乙 does not land on 乙女.
 */
export function addFurigana(plainText: string, referenceMarkup: string): string {
  const readings = new Map(parseRuby(referenceMarkup).map(({ text, reading }) => [text, reading]));
  return plainText.replace(/[一-鿿々]+/g, (kanji) => {
    const reading = readings.get(kanji);
    return reading ? `{${kanji}|${reading}}` : kanji;
  });
}
