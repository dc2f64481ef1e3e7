interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export const fontFamilies = {
  regular: 'Cairo-Regular',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

// Cairo has a deep descent: a tighter line clips the accents of Ś and Ż on a phone.
const LINE_HEIGHT_RATIO = 1.5;

function createTextStyle(fontFamily: string, fontSize: number): FontStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}

export const typography = {
  display: createTextStyle(fontFamilies.bold, 44),
  title: createTextStyle(fontFamilies.bold, 26),
  heading: createTextStyle(fontFamilies.semiBold, 20),
  button: createTextStyle(fontFamilies.bold, 18),
  body: createTextStyle(fontFamilies.regular, 17),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 17),
  secondary: createTextStyle(fontFamilies.regular, 15),
  secondaryStrong: createTextStyle(fontFamilies.semiBold, 15),
  /** For timestamps and chart axes only. */
  caption: createTextStyle(fontFamilies.regular, 13),
};

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** Large styles grow less, as the system's own do, so that their words still fit a line. */
export const MAX_LARGE_FONT_SCALE = 1.4;

const WINDOW_WIDTH_PER_SCALE = 230;

/** Returns 1.4 at 320 dp and 1.7 at 390 dp: the longest Polish words then fit beside an icon. */
export function getLimitedFontScale(windowWidth: number): number {
  return Math.min(
    MAX_FONT_SCALE,
    Math.max(1, windowWidth / WINDOW_WIDTH_PER_SCALE),
  );
}
