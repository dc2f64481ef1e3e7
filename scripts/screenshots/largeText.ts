import {
  getLimitedFontScale,
  MAX_FONT_SCALE,
  MAX_LARGE_FONT_SCALE,
  typography,
} from '../../src/styles/typography';

function createRules(containerSelector: string, maxScale: number): string[] {
  const textRules = Object.entries(typography).map(
    ([variant, { fontSize, lineHeight }]) => {
      const scale = ['display', 'title'].includes(variant)
        ? MAX_LARGE_FONT_SCALE
        : maxScale;
      return `${containerSelector} [style*="font-size: ${fontSize}px"]:not([aria-hidden] > *, svg *) {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
    },
  );
  const inputRule = `${containerSelector} :is(input, textarea) {
    font-size: ${typography.body.fontSize * maxScale}px !important;
    line-height: 1.5 !important;
  }`;
  return [...textRules, inputRule];
}

/** A browser has no font scale, so this style sheet applies the sizes of a phone set to 200 %. */
export function createLargeTextStyleSheet(windowWidth: number): string {
  return [
    ...createRules('body', MAX_FONT_SCALE),
    ...createRules(
      '[data-testid=limited-scale]',
      getLimitedFontScale(windowWidth),
    ),
  ].join('\n');
}
