import escapeHtml from 'escape-html';
import sharp from 'sharp';

import { getCyclicItem, type DemoStore } from './stores';

export type Brand = { name: string; slogan: string; colour: string };

export type Scene = {
  store: DemoStore;
  /** Varies the colours between stores. */
  variantIndex: number;
  subject: 'fascia' | 'window';
  /** The installed branding. When omitted, the shop is drawn as the recce finds it. */
  brand?: Brand;
};

const WALL_COLOURS = ['#E9DCC6', '#D5DFE6', '#E6D0C5', '#D9E2CF', '#EFE6D8'];
const GOODS_COLOURS = ['#E4714F', '#F1CF5B', '#2F9E8F', '#FFFFFF', '#5B7BA6', '#E9A03B', '#B5566B'];
const VIEW_BOXES = { fascia: '0 0 800 600', window: '50 215 480 360' };

function drawText(text: string, x: number, y: number, fontSize: number, fill: string): string {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${fill}" text-anchor="middle" font-weight="700"
    font-family="Helvetica, Arial, sans-serif">${escapeHtml(text)}</text>`;
}

function drawRectangle(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}"/>`;
}

function drawShelf(y: number, variantIndex: number): string {
  const goods = Array.from({ length: 7 }, (_, index) => {
    const height = 34 + ((variantIndex + index * 5) % 4) * 6;
    return drawRectangle(
      126 + index * 48,
      y - height,
      32,
      height,
      getCyclicItem(GOODS_COLOURS, variantIndex + index * 3),
    );
  });
  return goods.join('') + drawRectangle(116, y, 346, 7, '#6F8793');
}

function drawFascia({ store, brand }: Scene): string {
  if (brand) {
    return (
      drawRectangle(60, 64, 680, 136, brand.colour) +
      drawText(brand.name, 400, 138, 62, '#FFFFFF') +
      drawText(store.name, 400, 178, 22, '#FFFFFF')
    );
  }
  return drawRectangle(60, 64, 680, 136, '#CBC2AE') + drawText(store.name.toUpperCase(), 400, 146, 36, '#7C7463');
}

function drawWindowVinyl(brand: Brand): string {
  return drawRectangle(104, 420, 370, 86, brand.colour) + drawText(brand.slogan, 289, 472, 26, '#FFFFFF');
}

function renderJpeg(viewBox: string, shapes: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="${viewBox}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();
}

export function drawStorefront(scene: Scene): Promise<Buffer> {
  const { store, variantIndex, brand } = scene;
  return renderJpeg(VIEW_BOXES[scene.subject], [
    drawRectangle(-4, -4, 808, 608, getCyclicItem(WALL_COLOURS, variantIndex)),
    drawRectangle(66, 72, 680, 136, '#00000022'),
    drawFascia(scene),
    drawRectangle(84, 232, 632, 318, '#39414B'),
    drawRectangle(104, 252, 370, 254, '#BBD4DF'),
    ...[325, 405, 485].map((y, index) => drawShelf(y, variantIndex + index)),
    '<path d="M104 400 220 252h60L104 476z" fill="#FFFFFF33"/>',
    brand ? drawWindowVinyl(brand) : '',
    drawRectangle(496, 252, 200, 298, '#90B0C0'),
    drawRectangle(510, 380, 8, 64, '#E8EDF0'),
    drawRectangle(548, 290, 100, 36, '#FFFFFF'),
    drawText('OPEN', 598, 315, 20, '#39414B'),
    // The store ID gives each store's photos their own content hash.
    drawText(store.storeId, 289, 533, 16, '#E8EDF0'),
    drawRectangle(-4, 546, 808, 58, '#9AA0A7'),
    '<circle cx="756" cy="478" r="32" fill="#5C9463"/><path d="M734 504h44l-6 46h-32z" fill="#B66A45"/>',
  ]);
}

export function drawArtwork(store: DemoStore, brand: Brand): Promise<Buffer> {
  return renderJpeg(VIEW_BOXES.fascia, [
    drawRectangle(-4, -4, 808, 608, '#FFFFFF'),
    drawFascia({ store, brand, variantIndex: 0, subject: 'fascia' }),
    drawText('Fascia', 400, 236, 18, '#5F6B7A'),
    `<g transform="translate(111 -110)">${drawWindowVinyl(brand)}</g>`,
    drawText('Window band', 400, 430, 18, '#5F6B7A'),
    drawText(`Artwork proof · ${store.storeId}`, 400, 550, 22, '#242424'),
  ]);
}

export function drawQuote(vendorName: string, description: string, amount: string): Promise<Buffer> {
  return renderJpeg(VIEW_BOXES.fascia, [
    drawRectangle(-4, -4, 808, 608, '#FFFFFF'),
    drawText(vendorName, 400, 120, 40, '#242424'),
    drawText('QUOTATION', 400, 170, 20, '#5F6B7A'),
    drawRectangle(80, 210, 640, 2, '#CBD4DF'),
    drawText(description, 400, 300, 24, '#242424'),
    drawRectangle(80, 380, 640, 2, '#CBD4DF'),
    drawText(`Total: INR ${amount}`, 400, 460, 34, '#242424'),
  ]);
}
