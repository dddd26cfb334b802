// This module has no imports, so that Tailwind's configuration and the web console can load it.

const dark = {
  background: '#131416',
  surface: '#1E2024',
  /** The outline of a card. It equals `surface` in the dark scheme, where cards have no border. */
  outline: '#1E2024',
  raised: '#2A2D33',
  border: '#2E3238',
  text: '#F7F8F9',
  muted: '#9BA3AF',
  brand: '#22C7B5',
  'on-brand': '#04211E',
  up: '#3DD68C',
  down: '#FF7078',
  warning: '#F2B632',
  /** Amber for shapes. The light scheme's `warning` is darkened for text, and looks brown as a fill. */
  'warning-fill': '#F2B632',
};

export type ColorName = keyof typeof dark;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'dark' | 'light';

const light: Palette = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  outline: '#E2E5E9',
  raised: '#ECEEF1',
  border: '#E2E5E9',
  text: '#161719',
  muted: '#5A6371',
  brand: '#03756D',
  'on-brand': '#FFFFFF',
  up: '#0A7A43',
  down: '#C8283B',
  warning: '#8F5B00',
  'warning-fill': '#C98200',
};

export const palettes: Record<ColorScheme, Palette> = { dark, light };

/** The opacity of a colour behind text of the same colour, as in a banner or a tag. */
export const tintOpacity = 0.1;

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
} as const;

export const typeScale = {
  hero: { fontSize: 60, lineHeight: 68, letterSpacing: -1.8 },
  display: { fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export const radii = { control: 12, card: 16, sheet: 24 } as const;

export const sizes = { gutter: 20, touch: 44, button: 52, row: 62 } as const;

export const logoPath =
  'M2 12c11-1 19 4 23 14C28 15 35 7 46 5c-7 7-11 16-13 25l-9 14-1-11C19 23 12 16 2 12z';

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

/** Returns `--color-<name>` variables as RGB channels, to which Tailwind adds an alpha value. */
export function getColorVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, hexColor]) => [
      `--color-${name}`,
      toRgbChannels(hexColor),
    ]),
  );
}
