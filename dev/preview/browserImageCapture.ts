import type { ImageCapture } from '../../src/services/AppServices';
import { fontFamilies } from '../../src/styles/typography';

async function createFontFaceRule(fontFamily: string): Promise<string> {
  const response = await fetch(`/assets/src/assets/fonts/${fontFamily}.ttf`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const characters = Array.from(bytes, byte => String.fromCharCode(byte));
  const url = `data:font/ttf;base64,${btoa(characters.join(''))}`;
  return `@font-face { font-family: ${fontFamily}; src: url(${url}); }`;
}

/** Rasterises the view's SVG with embedded fonts, since an SVG image cannot use those of the page. */
export const browserImageCapture: ImageCapture = {
  // A data URI leaves no file behind.
  deleteCapture: async () => {},
  async captureView(viewRef, { widthPx, heightPx }) {
    const view: unknown = viewRef.current;
    const svg = view instanceof Element && view.querySelector('svg');
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    if (!svg || !context) {
      throw new Error(
        'capture requires an svg element in viewRef and a 2d canvas context',
      );
    }
    const rules = Object.values(fontFamilies).map(createFontFaceRule);
    const style = document.createElementNS(svg.namespaceURI, 'style');
    style.textContent = (await Promise.all(rules)).join('\n');
    const svgCopy = svg.cloneNode(true);
    svgCopy.appendChild(style);

    const image = new Image();
    const markup = new XMLSerializer().serializeToString(svgCopy);
    image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
    await image.decode();
    canvas.width = widthPx;
    canvas.height = heightPx;
    context.drawImage(image, 0, 0, widthPx, heightPx);
    return canvas.toDataURL('image/png');
  },
};
