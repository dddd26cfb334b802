import type { AppPage } from './AppPage';

export async function typeOnKeypad(app: AppPage, amount: string): Promise<void> {
  for (const key of amount) {
    await app.getButton(key === '.' ? 'Decimal point' : key).click();
  }
}

/** Goes from Home to the quote sheet, for the default coin and funding source. */
export async function reviewOrder(app: AppPage, side: 'Buy' | 'Sell', amount: string) {
  await app.getButton(side).click();
  await typeOnKeypad(app, amount);
  await app.getButton('Review order').click();
}

export async function placeOrder(app: AppPage, side: 'Buy' | 'Sell', amount: string) {
  await reviewOrder(app, side, amount);
  await app.getButton('Confirm').click();
}
