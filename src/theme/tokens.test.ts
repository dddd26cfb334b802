import { palettes } from './tokens';

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = Number.parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'] as const)('the %s palette', (scheme) => {
  const colors = palettes[scheme];

  it.each(['text', 'muted', 'brand', 'up', 'down', 'warning'] as const)(
    'gives %s a contrast of 4.5 on every ground',
    (tone) => {
      const grounds = [colors.background, colors.surface, colors.raised];
      const contrasts = grounds.map((ground) => getContrast(colors[tone], ground));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['brand', 'up', 'down'] as const)('gives a %s button a contrast of 4.5', (fill) => {
    expect(getContrast(colors['on-brand'], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
