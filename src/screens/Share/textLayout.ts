export const LINE_HEIGHT_RATIO = 1.25;

const MIN_FONT_SIZE = 11;
const ELLIPSIS = '…';

// Upper bounds of the glyph widths of Cairo Bold, the widest weight. The first match applies.
const GLYPH_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\u0300-\u036f]/, 0],
  [/[ '.,:!ijlI]/, 0.26],
  [/[;()Jłfrt]/, 0.36],
  [/[-"„”/?cszxLŁ]/, 0.49],
  [/[mwMW…]/, 0.9],
  [/[a-z0-9CEFSTYZ]/, 0.56],
  [/[A-Z–&]/, 0.69],
  [/\p{L}/u, 1],
];
// Covers emoji, which the system's font draws.
const MAX_GLYPH_WIDTH_EM = 1.4;

interface TextBounds {
  width: number;
  height: number;
  maxFontSize: number;
}

interface TextLayout {
  lines: string[];
  fontSize: number;
}

function getGlyphWidthEm(character: string): number {
  const entry = GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(character));
  return entry?.[1] ?? MAX_GLYPH_WIDTH_EM;
}

/** Returns an upper bound, since react-native-svg cannot measure text before drawing it. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text.normalize('NFD')).reduce(
    (width, character) => width + getGlyphWidthEm(character) * fontSize,
    0,
  );
}

/** Joins `tokens` into lines of at most `widthEm`. A wider token gets a line of its own. */
function wrapTokens(
  tokens: string[],
  separator: string,
  widthEm: number,
): string[] {
  const lines: string[][] = [];
  let remainingEm = -Infinity;
  for (const token of tokens) {
    remainingEm -= estimateTextWidth(separator + token, 1);
    if (remainingEm < 0) {
      lines.push([token]);
      remainingEm = widthEm - estimateTextWidth(token, 1);
    } else {
      lines[lines.length - 1]?.push(token);
    }
  }
  return lines.map(line => line.join(separator));
}

function getMaxLineCount(height: number, fontSize: number): number {
  return Math.floor(height / (fontSize * LINE_HEIGHT_RATIO));
}

function truncateWords(words: string[], bounds: TextBounds): string[] {
  const widthEm = bounds.width / MIN_FONT_SIZE - getGlyphWidthEm(ELLIPSIS);
  const fragments = words.flatMap(word =>
    wrapTokens(Array.from(word), '', widthEm),
  );
  const lines = wrapTokens(fragments, ' ', widthEm);
  const maxLineCount = getMaxLineCount(bounds.height, MIN_FONT_SIZE);
  if (lines.length <= maxLineCount) {
    return lines;
  }
  const lastIndex = maxLineCount - 1;
  return [...lines.slice(0, lastIndex), lines[lastIndex] + ELLIPSIS];
}

/**
 * Wraps `text` at the largest font size that fits `bounds`. If `MIN_FONT_SIZE` does not fit,
 * long words are split and the overflow is replaced by an ellipsis.
 */
export function fitText(text: string, bounds: TextBounds): TextLayout {
  const { width, height, maxFontSize } = bounds;
  const words = text.split(' ');
  for (let fontSize = maxFontSize; fontSize >= MIN_FONT_SIZE; fontSize--) {
    const lines = wrapTokens(words, ' ', width / fontSize);
    if (
      lines.length <= getMaxLineCount(height, fontSize) &&
      lines.every(line => estimateTextWidth(line, fontSize) <= width)
    ) {
      return { lines, fontSize };
    }
  }
  return { lines: truncateWords(words, bounds), fontSize: MIN_FONT_SIZE };
}
