import { foldText, normalizeLine } from '../../../domain/text';
import { NEUTRAL_WORDS } from './insurerSite';

/** Reduces text to lower-case words without diacritics, separated by single spaces. */
export function normalizeWords(text: string): string {
  return foldText(normalizeLine(text))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const NEUTRAL_WORD_SET = new Set(normalizeWords(NEUTRAL_WORDS).split(' '));

/** Matches any of `phrases` as whole words in the output of `normalizeWords`, the longest first. */
function createPhrasePattern(phrases: readonly string[]): RegExp {
  const alternatives = phrases
    .map(normalizeWords)
    .sort((first, second) => second.length - first.length);
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, 'g');
}

export function containsPhrase(
  text: string,
  phrases: readonly string[],
): boolean {
  return createPhrasePattern(phrases).test(normalizeWords(text));
}

/** The predicate accepts text that has one of `phrases` and otherwise only numbers and neutral words. */
export function createStatementMatcher(
  phrases: readonly string[],
): (text: string) => boolean {
  const pattern = createPhrasePattern(phrases);
  return text => {
    const words = normalizeWords(text);
    const remainder = words.replace(pattern, '');
    if (remainder === words) {
      return false;
    }
    const otherWords: string[] = remainder.match(/\p{L}+/gu) ?? [];
    return otherWords.every(word => NEUTRAL_WORD_SET.has(word));
  };
}
