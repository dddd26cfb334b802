import { palettes, tintOpacity } from './tokens';

const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the sRGB channels, from 0 to 1. */
function parseColor(hexColor: string): number[] {
  return [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

function createTint(color: number[], background: number[]): number[] {
  return color.map(
    (channel, index) => channel * tintOpacity + (background[index] ?? 0) * (1 - tintOpacity),
  );
}

function getLuminance(color: number[]): number {
  return color.reduce((sum, channel, index) => {
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + (LUMINANCE_WEIGHTS[index] ?? 0) * linear;
  }, 0);
}

function getContrast(first: number[], second: number[]): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'] as const)('the %s palette', (scheme) => {
  const colors = palettes[scheme];

  it.each(['text', 'muted', 'brand', 'up', 'down', 'warning'] as const)(
    'gives %s a contrast of 4.5 on every background',
    (tone) => {
      const contrasts = [colors.background, colors.surface, colors.raised].map((background) =>
        getContrast(parseColor(colors[tone]), parseColor(background)),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it.each([
    ['brand', 'brand'],
    ['up', 'up'],
    ['down', 'down'],
    ['warning', 'warning-fill'],
  ] as const)('gives %s a contrast of 4.5 on a tint of %s', (tone, fill) => {
    const color = parseColor(colors[tone]);
    const contrasts = [colors.background, colors.surface].map((background) =>
      getContrast(color, createTint(parseColor(colors[fill]), parseColor(background))),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(['brand', 'up', 'down'] as const)('gives a %s button a contrast of 4.5', (fill) => {
    const contrast = getContrast(parseColor(colors['on-brand']), parseColor(colors[fill]));

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
