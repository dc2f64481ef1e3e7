import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../__tests__/support/readingFixtures';
import { estimateTextWidth, fitText, LINE_HEIGHT_RATIO } from './textLayout';

const BOUNDS = { width: 200, height: 50, maxFontSize: 20 };

it('keeps short text on one line at maxFontSize', () => {
  expect(fitText('Mum', BOUNDS)).toEqual({ lines: ['Mum'], fontSize: 20 });
});

it('wraps at spaces before it shrinks', () => {
  expect(fitText('More than 3 years at this pace', BOUNDS)).toEqual({
    lines: ['More than 3 years at', 'this pace'],
    fontSize: 20,
  });
});

it('shrinks a word that is wider than the bounds', () => {
  expect(fitText('W'.repeat(15), BOUNDS).fontSize).toBe(14);
});

it('ends with an ellipsis when the minimum font size overflows', () => {
  expect(fitText('W'.repeat(100), BOUNDS).lines).toEqual([
    'W'.repeat(19),
    'W'.repeat(19),
    `${'W'.repeat(19)}…`,
  ]);
});

it('gives an accented letter the width of its base letter', () => {
  expect(estimateTextWidth('Żaść', 20)).toBe(estimateTextWidth('Zasc', 20));
});

it('stays inside the bounds for any text', () => {
  const textArbitrary = fc
    .array(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })))
    .map(words => words.join(' '));
  const property = fc.property(textArbitrary, text => {
    const { lines, fontSize } = fitText(text, BOUNDS);

    const widths = lines.map(line => estimateTextWidth(line, fontSize));
    expect(Math.max(...widths)).toBeLessThanOrEqual(200);
    expect(lines.length * fontSize * LINE_HEIGHT_RATIO).toBeLessThanOrEqual(50);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
