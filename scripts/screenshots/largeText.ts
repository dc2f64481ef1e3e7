import {
  MAX_FONT_SCALE,
  MAX_LARGE_FONT_SCALE,
  typography,
} from '../../src/styles/typography';

function createRule(
  selector: string,
  style: { fontSize: number; lineHeight: number },
  scale: number,
): string {
  return `${selector}[style*="font-size: ${style.fontSize}px"]:not([aria-hidden] > *) {
    font-size: ${style.fontSize * scale}px !important;
    line-height: ${style.lineHeight * scale}px !important;
  }`;
}

/** A browser has no font scale, so this style sheet applies the sizes of a phone set to 200 %. */
export function createLargeTextStyleSheet(): string {
  const { display, title, ...regularStyles } = typography;
  return [
    ...Object.values(regularStyles).map(style =>
      createRule('', style, MAX_FONT_SCALE),
    ),
    createRule('', display, MAX_LARGE_FONT_SCALE),
    createRule('', title, MAX_LARGE_FONT_SCALE),
    // The header and the offline banner do not scroll, so the app caps their text too.
    createRule('[role=heading]', typography.heading, MAX_LARGE_FONT_SCALE),
    createRule('[role=heading] + ', typography.secondary, MAX_LARGE_FONT_SCALE),
    createRule(
      '[aria-live] > ',
      typography.secondaryStrong,
      MAX_LARGE_FONT_SCALE,
    ),
    `#root input, textarea { font-size: ${typography.body.fontSize * MAX_FONT_SCALE}px !important; }`,
  ].join('\n');
}
