import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PNG } from 'pngjs';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/full/zxing_full.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

export const decodeCode = async (png) => (await readBarcodes(png, { tryInvert: false }))[0]?.text;

export async function drawCode(text) {
  const { image } = await writeBarcode(text, { format: 'QRCode', scale: 10 });
  return Buffer.from(await image.arrayBuffer());
}

/** A picture as the one-frame video that Chromium's fake camera plays. */
export function asVideo(png) {
  const [width, height, side] = [640, 480, 400];
  const picture = PNG.sync.read(png);
  const frame = Buffer.alloc(width * height * 1.5, 128);
  const source = (at, size) => Math.floor((at * size) / side);
  for (let y = 0; y < side; y += 1) {
    for (let x = 0; x < side; x += 1) {
      const pixel = source(y, picture.height) * picture.width + source(x, picture.width);
      frame[(y + (height - side) / 2) * width + x + (width - side) / 2] = picture.data[pixel * 4];
    }
  }
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F30:1 Ip A1:1 C420jpeg\nFRAME\n`),
    frame,
  ]);
}
