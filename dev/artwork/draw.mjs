// Draws the dev server's NFT artworks into server/dev/data/nft. Run it after a change: node dev/artwork/draw.mjs
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { COLLECTIONS } from './collections.mjs';
import { createRandom, SIZE } from './svg.mjs';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../server/dev/data/nft');
const IMAGE_SIZE_PIXELS = 800;

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

const manifest = [];
for (const { name, description, paint, items } of COLLECTIONS) {
  const artworks = [];
  for (const [index, [title, price, palette]] of items.entries()) {
    const colors = palette.split(' ').map((hex) => `#${hex}`);
    const content = paint(colors, createRandom(title), index);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
    const file = `${title.toLowerCase().replaceAll(' ', '-')}.jpg`;
    await sharp(Buffer.from(svg))
      .resize(IMAGE_SIZE_PIXELS)
      .jpeg({ quality: 78, mozjpeg: true })
      .toFile(join(OUTPUT_DIRECTORY, file));
    const [listPrice, priceSymbol] = price.split(' ');
    artworks.push({ title, file, listPrice, priceSymbol });
  }
  manifest.push({ name, description, items: artworks });
}
await writeFile(
  join(OUTPUT_DIRECTORY, 'collections.json'),
  `${JSON.stringify(manifest, null, 2)}\n`,
);
