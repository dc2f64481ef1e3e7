import type { ImageSize } from '../../services/AppServices';

// In SVG user units.
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 400;
export const CARD_PADDING = 20;
export const CARD_CENTER_X = CARD_WIDTH / 2;
export const CARD_CONTENT_WIDTH = CARD_WIDTH - 2 * CARD_PADDING;

const IMAGE_WIDTH_PX = 1080;

export const IMAGE_SIZE: ImageSize = {
  widthPx: IMAGE_WIDTH_PX,
  heightPx: (IMAGE_WIDTH_PX * CARD_HEIGHT) / CARD_WIDTH,
};
