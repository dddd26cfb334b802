import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import sharp, { type OverlayOptions } from 'sharp';

export const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

const GAP = 12;

/** From right to left. The last is the tests' default, in which the scenario goes on. */
const VARIANTS = [
  { width: 320, height: 568, colorScheme: 'dark', language: 'ru', fontScale: 1 },
  { width: 320, height: 568, colorScheme: 'light', language: 'zh', fontScale: 1.3 },
  { width: 360, height: 740, colorScheme: 'dark', language: 'ko', fontScale: 1.3 },
  { width: 430, height: 932, colorScheme: 'dark', language: 'vi', fontScale: 1.3 },
  { width: 390, height: 844, colorScheme: 'light', language: null, fontScale: 1 },
  { width: 390, height: 844, colorScheme: 'dark', language: null, fontScale: 1 },
] as const;

/** Waits until no element has moved between two polls. */
async function waitForStableScreen(page: Page): Promise<void> {
  let previousLayout = '';
  await expect(async () => {
    const layout = await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      const elements = [...document.querySelectorAll('[dir=auto], img')];
      return elements.map((element) => element.getBoundingClientRect().top).join();
    });
    const isStable = layout === previousLayout;
    previousLayout = layout;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [150] });
}

async function captureVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<Buffer> {
  const applyFontScale = () =>
    page.evaluate((scale) => window.sternaPreview.setFontScale(scale), variant.fontScale);

  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.evaluate((language) => window.sternaPreview.setLanguage(language), variant.language);
  await applyFontScale();
  await waitForStableScreen(page);
  if (variant.fontScale !== 1) {
    // The new layout can mount more text.
    await applyFontScale();
    await waitForStableScreen(page);
  }
  return page.screenshot();
}

/** Writes the app's current screen to `screenshots/<name>.png`, with the variants side by side. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  const layers: OverlayOptions[] = [];
  const width = VARIANTS.reduce((total, variant) => total + variant.width + GAP, -GAP);
  let right = width;
  for (const variant of VARIANTS) {
    const input = await captureVariant(page, variant);
    layers.push({ input, left: right - variant.width, top: 0 });
    right -= variant.width + GAP;
  }

  const height = Math.max(...VARIANTS.map((variant) => variant.height));
  await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .composite(layers)
    .toFile(path.join(SCREENSHOT_DIRECTORY, `${name}.png`));
}
