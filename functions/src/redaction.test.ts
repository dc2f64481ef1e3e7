import { redactNumbers } from './redaction';

it.each([
  ['No match for 12-26-04817-3', 'No match for [redacted]'],
  ['No match for 12 – 26 – 04817 – 3', 'No match for [redacted]'],
  ['No match for AB/123/XY', 'No match for [redacted]'],
  ['number:1226048173', 'number:[redacted]'],
  ['{"birthDate":"1954-03-14"}', '{"birthDate":"[redacted]"}'],
  ['Born 14.03.1954', 'Born [redacted].[redacted].[redacted]'],
  ['Born 14 marca 1954', 'Born [redacted] marca [redacted]'],
])('redacts %s', (text, expectedText) => {
  expect(redactNumbers(text)).toBe(expectedText);
});

it('keeps the positions of stack frames', () => {
  const stack =
    'at render (address at index.android.bundle:1:482113)\nonPress@main.jsbundle:12:90';

  expect(redactNumbers(stack)).toBe(stack);
});
