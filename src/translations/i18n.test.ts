import en from './en.json';
import { createI18n } from './i18n';
import pl from './pl.json';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name
      : listKeys(value, `${prefix}${name}.`),
  );
}

function listBaseKeys(translations) {
  return new Set(
    listKeys(translations).map(key => key.replace(PLURAL_SUFFIX, '')),
  );
}

it('has the same keys in Polish and English', () => {
  expect(listBaseKeys(pl)).toEqual(listBaseKeys(en));
});

it('has all four Polish forms of every plural', () => {
  const expectedKeys = listKeys(en)
    .filter(key => key.endsWith('_other'))
    .flatMap(key =>
      ['_one', '_few', '_many', '_other'].map(suffix =>
        key.replace(PLURAL_SUFFIX, suffix),
      ),
    );

  expect(listKeys(pl)).toEqual(expect.arrayContaining(expectedKeys));
});

it.each([
  [1, '1 opinia'],
  [22, '22 opinie'],
  [12, '12 opinii'],
])('selects the Polish plural form for %i', (count, expectedText) => {
  expect(createI18n('pl').t('reviews.count', { count })).toBe(expectedText);
});
