import type { ViewportSize } from 'playwright-core';
import type { Language } from '../../src/translations/languages';

export interface Variant {
  name: string;
  language: Language;
  viewport: ViewportSize;
  hasLargeText?: boolean;
}

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const VARIANTS: Variant[] = [
  { name: 'en-390', language: 'en', viewport: REGULAR_PHONE },
  { name: 'pl-390', language: 'pl', viewport: REGULAR_PHONE },
  { name: 'en-320', language: 'en', viewport: SMALL_PHONE },
  { name: 'pl-320', language: 'pl', viewport: SMALL_PHONE },
  {
    name: 'pl-320-large-text',
    language: 'pl',
    viewport: SMALL_PHONE,
    hasLargeText: true,
  },
];
