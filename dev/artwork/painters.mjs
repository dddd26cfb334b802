import {
  defineGradient,
  drawBackground,
  drawCircle,
  drawGlow,
  drawPath,
  drawStars,
  drawStroke,
  mixColors,
  pickItem,
  repeatShape,
  SIZE,
} from './svg.mjs';

/** @typedef {import('./svg.mjs').Painter} Painter */
/** @typedef {import('./svg.mjs').Random} Random */

/**
 * Heights across the picture, by midpoint displacement.
 * @type {(base: number, amplitude: number, random: Random) => number[]}
 */
function createRidge(base, amplitude, random) {
  let heights = Array.from({ length: 5 }, () => base + random(-amplitude, amplitude));
  for (let spread = amplitude * 0.6; heights.length < 200; spread *= 0.52) {
    heights = heights.flatMap((height, index, all) =>
      index === 0 ? [height] : [(all[index - 1] + height) / 2 + random(-spread, spread), height],
    );
  }
  return heights;
}

/** @type {(x: number, y: number, height: number, color: string) => string} */
const drawPine = (x, y, height, color) =>
  repeatShape(6, (tier) => {
    const width = height * (0.07 + tier * 0.034);
    return drawPath(
      `M${x} ${y - height * (1 - tier * 0.14)}l${width} ${height * 0.3}h${-2 * width}z`,
      color,
    );
  });

/** @type {Painter} */
export function paintMountains([zenith, sky, haze, sun, ground], random, index) {
  const [sunX, sunY] = [random(260, 740), random(300, 380)];
  const ridges = repeatShape(6, (layer) => {
    const color = mixColors(mixColors(haze, sky, 0.75), ground, (layer + 0.7) / 5.7);
    const heights = createRidge(470 + layer * 88, 85 - layer * 9, random);
    const getX = (/** @type {number} */ point) => (point * SIZE) / (heights.length - 1);
    const outline = heights.map((height, point) => `L${getX(point)} ${height}`).join('');
    const pines = repeatShape(layer < 4 ? 0 : 26, () => {
      const point = Math.floor(random(0, heights.length));
      return drawPine(getX(point), heights[point] + 14, random(40, 75) * (layer - 3), color);
    });
    const mist = mixColors(color, haze, layer === 5 ? 0 : 0.7);
    return `${defineGradient(`ridge${layer}`, [color, mist, mist])}${drawPath(`M0 ${SIZE}${outline}V${SIZE}z`, `url(#ridge${layer})`)}${pines}`;
  });
  const birds = repeatShape(index % 2 === 0 ? 5 : 0, () =>
    drawStroke(
      `M${random(120, 860)} ${random(130, 300)}q14 -12 24 4q10 -16 24 -6`,
      ground,
      3.5,
      0.7,
    ),
  );
  return [
    defineGradient('sky', [zenith, sky, haze, haze]),
    drawBackground('url(#sky)'),
    drawStars(index % 2 === 1 ? 110 : 0, 340, random),
    drawGlow(sunX, sunY, 380, sun),
    drawCircle(sunX, sunY, random(80, 125), sun),
    birds,
    ridges,
  ].join('');
}

/**
 * Ribbons that follow a smooth field and stop where they would touch.
 * @type {Painter}
 */
export function paintRibbons([paper, ...inks], random) {
  const [heading, phase, scale] = [random(0, 3), random(0, 6), random(210, 330)];
  /** @type {{x: number, y: number, width: number}[]} */
  const placed = [];
  const ribbons = repeatShape(900, (attempt) => {
    const width = attempt < 14 ? random(48, 74) : attempt < 140 ? random(20, 36) : random(7, 12);
    const points = [];
    let [x, y] = [random(-80, SIZE + 80), random(-80, SIZE + 80)];
    const isFree = () =>
      placed.every((other) => Math.hypot(other.x - x, other.y - y) > (other.width + width) / 2 + 6);
    while (points.length < 80 && isFree()) {
      points.push({ x, y, width });
      const angle = heading + 0.8 * Math.sin(x / scale + phase) + 0.7 * Math.cos(y / scale - phase);
      x += 9 * Math.cos(angle);
      y += 9 * Math.sin(angle);
    }
    if (points.length < 5) return '';
    placed.push(...points);
    return drawStroke(
      `M${points.map((point) => `${point.x} ${point.y}`).join('L')}`,
      pickItem(inks, random),
      width,
    );
  });
  return drawBackground(paper) + ribbons;
}

/** @type {Painter} */
export function paintPlanet([space, nebula, dark, light, ring], random, index) {
  const radius = index % 3 === 2 ? 320 : random(215, 255);
  const tilt = `rotate(${random(14, 34) * (index % 2 ? 1 : -1)} 500 500)`;
  const bands = repeatShape(26, (band) => {
    const y = 500 - radius * 1.2 + (band * radius) / 11 + random(-8, 8);
    return drawPath(
      `M100 ${y}q400 ${random(70, 110)} 800 0V900H100z`,
      mixColors(dark, light, random(0, 1)),
    );
  });
  const opacities = Array.from({ length: index % 3 === 2 ? 0 : 13 }, () => random(0.25, 0.95));
  const drawRings = (/** @type {number} */ sweep) =>
    opacities
      .map((opacity, ringIndex) => {
        const width = radius * (1.3 + ringIndex * 0.046);
        return `<path d="M${500 - width} 500a${width} ${width * 0.27} 0 0 ${sweep} ${2 * width} 0" fill="none" stroke="${ring}" stroke-width="4.5" opacity="${opacity}"/>`;
      })
      .join('');
  const drawSphere = (
    /** @type {number} */ x,
    /** @type {number} */ y,
    /** @type {number} */ size,
  ) => drawCircle(x, y, size, ring) + drawCircle(x, y, size + 1, 'url(#shade)');
  return [
    `<radialGradient id="shade" cx="0.3" cy="0.26" r="0.82"><stop stop-color="#ffffff" stop-opacity="0.3"/><stop offset="0.42" stop-color="${dark}" stop-opacity="0"/><stop offset="1" stop-color="${space}" stop-opacity="0.96"/></radialGradient>`,
    `<clipPath id="planet">${drawCircle(500, 500, radius, '#000000')}</clipPath>`,
    drawBackground(space),
    drawGlow(random(0, 250), random(50, 350), 720, nebula),
    drawGlow(random(800, SIZE), random(750, SIZE), 480, dark),
    drawStars(190, SIZE, random),
    `<g transform="${tilt}">${drawRings(1)}<g clip-path="url(#planet)">${bands}</g></g>`,
    drawCircle(500, 500, radius + 1, 'url(#shade)'),
    `<g transform="${tilt}">${drawRings(0)}</g>`,
    drawSphere(random(740, 880), random(110, 190), random(26, 48)),
    drawSphere(random(110, 260), random(820, 900), random(14, 26)),
  ].join('');
}

/** @type {Painter} */
export function paintFlower([ground, leaf, outer, inner, heart], random) {
  const petalCount = Math.floor(random(10, 19));
  const shoulder = random(0.55, 0.95);
  /** @type {(length: number, width: number, angle: number, fill: string) => string} */
  const drawPetal = (length, width, angle, fill) =>
    `<path transform="translate(500 500) rotate(${angle})" d="M0 0C${width} ${-length * 0.35} ${width} ${-length * shoulder} 0 ${-length}C${-width} ${-length * shoulder} ${-width} ${-length * 0.35} 0 0" fill="${fill}" stroke="${ground}" stroke-opacity="0.3" stroke-width="2"/>`;
  const leaves = repeatShape(16, (index) =>
    drawPetal(random(520, 740), 125, index * 137.5, 'url(#leaf)'),
  );
  const petals = repeatShape(6, (ring) => {
    const tip = mixColors(outer, inner, ring / 5);
    const length = 420 - ring * 54;
    const gradient = defineGradient(`ring${ring}`, [
      mixColors(tip, '#ffffff', 0.25),
      mixColors(outer, ground, 0.3),
      ground,
    ]);
    return (
      gradient +
      repeatShape(petalCount, (petal) =>
        drawPetal(
          length + random(-8, 8),
          (length * 3.9) / petalCount,
          ((petal + ring / 2) * 360) / petalCount,
          `url(#ring${ring})`,
        ),
      )
    );
  });
  // Seeds lie on a spiral, each one the golden angle from the last.
  const seeds = repeatShape(130, (seed) => {
    const [distance, angle] = [6.6 * Math.sqrt(seed), seed * 2.39996];
    return drawCircle(
      500 + distance * Math.cos(angle),
      500 + distance * Math.sin(angle),
      3 + seed / 50,
      heart,
    );
  });
  return [
    drawBackground(ground),
    defineGradient('leaf', [leaf, ground]),
    leaves,
    petals,
    drawCircle(500, 500, 82, ground),
    seeds,
  ].join('');
}

/** @type {((front: string, back: string) => string)[]} Shapes on a tile of 100 units. */
const TILE_SHAPES = [
  (front) => drawPath('M0 0H100A100 100 0 0 1 0 100z', front),
  (front, back) => drawCircle(50, 50, 50, front) + drawCircle(50, 50, 22, back),
  (front) => drawPath('M0 0A50 50 0 0 0 100 0zM0 50A50 50 0 0 0 100 50z', front),
  (front) => drawPath('M0 100A100 100 0 0 1 100 0A100 100 0 0 1 0 100', front),
  (front) => drawPath('M0 0H100L0 100z', front),
  (front, back) =>
    repeatShape(5, (ring) => {
      const radius = 100 - ring * 20;
      return drawPath(
        `M0 0H${radius}A${radius} ${radius} 0 0 1 0 ${radius}z`,
        ring % 2 ? back : front,
      );
    }),
  (front) => drawPath('M50 0Q50 50 100 50Q50 50 50 100Q50 50 0 50Q50 50 50 0', front),
];

/** @type {Painter} */
export function paintTiles(colors, random) {
  /** @type {(x: number, y: number, size: number) => string} */
  function drawTile(x, y, size) {
    if (size > 500 || (size > 250 && random(0, 1) < 0.75) || (size > 125 && random(0, 1) < 0.14)) {
      const half = size / 2;
      return repeatShape(4, (corner) =>
        drawTile(x + (corner % 2) * half, y + Math.floor(corner / 2) * half, half),
      );
    }
    const back = pickItem(colors, random);
    const front = pickItem(
      colors.filter((color) => color !== back),
      random,
    );
    const transform = `translate(${x} ${y}) scale(${size / 100}) rotate(${pickItem([0, 90, 180, 270], random)} 50 50)`;
    return `<g transform="${transform}">${drawPath('M0 0H100V100H0z', back)}${pickItem(TILE_SHAPES, random)(front, back)}</g>`;
  }
  return drawTile(0, 0, SIZE);
}

/** @type {((color: string, trim: string) => string)[]} */
const HEADWEAR = [
  (color, trim) =>
    drawCircle(410, 120, 48, trim) +
    drawPath('M250 390C230 110 580 70 650 310z', color) +
    drawStroke('M262 385L640 305', trim, 62),
  (color) =>
    repeatShape(4, (plume) =>
      drawPath(
        `M400 300Q${250 - plume * 20} ${250 + plume * 40} ${170 - plume * 15} ${150 + plume * 75}Q330 ${190 + plume * 55} 440 ${270 + plume * 30}z`,
        color,
      ),
    ),
  (color, trim) =>
    drawPath('M290 330L240 205Q430 110 660 160L620 300z', '#ffffff') +
    drawStroke('M295 325L615 285', color, 50) +
    drawPath('M520 310L640 275Q730 300 750 345z', color) +
    drawCircle(560, 220, 24, trim),
  (color, trim) =>
    drawStroke('M375 450Q350 290 420 232', color, 34) +
    drawCircle(378, 490, 84, color) +
    drawCircle(378, 490, 50, trim),
];

/** @type {Painter} */
export function paintSeabird([sky, disc, cap, beak, wool, stripe], random, index) {
  const body =
    'M170 1000C190 800 250 680 250 480C250 320 350 240 470 240C590 240 670 330 675 450C678 560 630 620 650 720C670 810 740 880 750 1000z';
  const sweater = repeatShape(8, (row) =>
    drawPath(`M100 ${740 + row * 38}q350 90 700 -20V1000H100z`, row % 2 ? stripe : wool),
  );
  const eye =
    index % 4 === 1
      ? drawStroke('M330 400L690 392', wool, 16) +
        drawPath('M480 392h170q0 100 -85 100t-85 -100', wool) +
        drawStroke('M525 455l40 -40', '#ffffff', 12, 0.7)
      : drawCircle(555, 430, 40, '#ffffff') +
        drawCircle(562, 430, 27, '#14171f') +
        drawCircle(572, 420, 9, '#ffffff');
  const beakTip = random(870, 930);
  return [
    drawBackground(sky),
    repeatShape(
      16,
      (ray) =>
        `<path transform="rotate(${ray * 22.5} 500 500)" d="M500 500L425 -300H575z" fill="${disc}" opacity="0.18"/>`,
    ),
    drawCircle(500, 500, 390, disc),
    drawPath(`M640 490L${beakTip - 20} 520Q760 570 630 555z`, mixColors(beak, '#000000', 0.22)),
    drawPath(`M640 415Q800 430 ${beakTip} 515L640 505z`, beak),
    `<clipPath id="body">${drawPath(body, '#000000')}</clipPath><g clip-path="url(#body)">`,
    drawBackground('#fbfaf5'),
    drawPath('M150 500Q300 520 340 640T560 800H100z', cap, 0.12),
    drawPath('M200 200H720V420Q620 440 560 490Q400 480 230 640z', cap),
    drawCircle(540, 570, 36, beak, 0.22),
    sweater,
    '</g>',
    drawStroke('M245 715Q440 790 645 715', wool, 74),
    eye,
    HEADWEAR[index % HEADWEAR.length](index % 4 === 1 ? cap : wool, stripe),
  ].join('');
}
