import type { Page } from '@playwright/test';
import { type AppPage, expect, test } from '../harness';
import { switchToPro } from '../harness/tradeFlows';

const CHART_Y = 170;

/** Touches the chart with one finger per x of the first frame, and moves them through the rest. */
async function touchChart(page: Page, frames: number[][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sendFrame = (type: 'touchStart' | 'touchMove' | 'touchEnd', positions: number[] = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map((x, id) => ({ id, x, y: CHART_Y })),
    });

  // Waiting between the touch and its first move could turn it into a long press.
  await Promise.all([sendFrame('touchStart', frames[0]), sendFrame('touchMove', frames[1])]);
  for (const frame of frames.slice(2)) await sendFrame('touchMove', frame);
  await sendFrame('touchEnd');
}

function getTimeLabels(app: AppPage): Promise<string[]> {
  return app
    .getField(/^Candlestick chart/)
    .getByText(/[A-Z]/)
    .allInnerTexts();
}

test.beforeEach(async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await expect.poll(() => getTimeLabels(app)).toHaveLength(3);
});

test('a drag moves the time axis', async ({ app, page }) => {
  const initialLabels = await getTimeLabels(app);

  await touchChart(page, [[60], [90], [120], [150], [180]]);

  await expect.poll(() => getTimeLabels(app)).not.toEqual(initialLabels);
});

test('a pinch rescales the time axis', async ({ app, page }) => {
  const initialLabels = await getTimeLabels(app);

  await touchChart(page, [
    [130, 190],
    [115, 205],
    [100, 220],
    [80, 240],
    [60, 260],
  ]);

  await expect.poll(() => getTimeLabels(app)).not.toEqual(initialLabels);
});

test('a long press shows a candle’s figures until it ends', async ({ app, page }) => {
  await page.mouse.move(100, CHART_Y);
  await page.mouse.down();
  await expect(app.getText(/^Volume$/)).toBeVisible();

  await page.mouse.up();

  await expect(app.getText(/^Volume$/)).toBeHidden();
});

test('the price tag follows the price', async ({ app, server }) => {
  await server.setPrice('BTC', '51234');

  await expect(app.getField(/^Candlestick chart/).getByText('51,234')).toBeVisible();
});

test('another interval changes the time axis', async ({ app }) => {
  const initialLabels = await getTimeLabels(app);

  await app.getRadio('1D').click();

  await expect.poll(() => getTimeLabels(app)).toHaveLength(3);
  expect(await getTimeLabels(app)).not.toEqual(initialLabels);
});
