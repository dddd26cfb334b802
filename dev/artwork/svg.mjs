// SVG building blocks. Every artwork is drawn on a square of SIZE units.

export const SIZE = 1000;

/** @typedef {(minimum: number, maximum: number) => number} Random */
/** @typedef {(colors: string[], random: Random, index: number) => string} Painter */

/**
 * A Lehmer generator, so that a title always gives the same picture.
 * @param {string} seed
 * @returns {Random}
 */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = [...seed].reduce((sum, letter) => (sum * 131 + letter.charCodeAt(0)) % modulus, 7);
  return (minimum, maximum) => {
    state = (state * 48271) % modulus;
    return minimum + (state / modulus) * (maximum - minimum);
  };
}

/** @type {<Item>(items: Item[], random: Random) => Item} */
export const pickItem = (items, random) => items[Math.floor(random(0, items.length))];

/** @type {(count: number, draw: (index: number) => string) => string} */
export const repeatShape = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** @type {(from: string, to: string, ratio: number) => string} */
export function mixColors(from, to, ratio) {
  const channels = [1, 3, 5].map((offset) => {
    const [start, end] = [from, to].map((hex) =>
      Number.parseInt(hex.slice(offset, offset + 2), 16),
    );
    return Math.round(start + (end - start) * ratio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** @type {(id: string, colors: string[]) => string} */
export function defineGradient(id, colors) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** @type {(fill: string) => string} */
export const drawBackground = (fill) => `<rect width="${SIZE}" height="${SIZE}" fill="${fill}"/>`;

/** @type {(x: number, y: number, radius: number, fill: string, opacity?: number) => string} */
export const drawCircle = (x, y, radius, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

/** @type {(path: string, fill: string, opacity?: number) => string} */
export const drawPath = (path, fill, opacity = 1) =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;

/** @type {(path: string, color: string, width: number, opacity?: number) => string} */
export const drawStroke = (path, color, width, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;

/** @type {(x: number, y: number, radius: number, color: string) => string} */
export const drawGlow = (x, y, radius, color) =>
  `<radialGradient id="glow${Math.round(x)}"><stop stop-color="${color}" stop-opacity="0.75"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>${drawCircle(x, y, radius, `url(#glow${Math.round(x)})`)}`;

/** @type {(count: number, height: number, random: Random) => string} */
export const drawStars = (count, height, random) =>
  repeatShape(count, () =>
    drawCircle(random(0, SIZE), random(0, height), random(0.8, 2.8), '#ffffff', random(0.2, 0.9)),
  );
