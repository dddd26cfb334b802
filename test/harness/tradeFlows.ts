import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

export async function switchToPro(app: AppPage): Promise<void> {
  await app.getRadio('Pro').click();
  await expect(app.getField('Order book')).toBeVisible();
}

export async function selectOrderType(app: AppPage, name: string): Promise<void> {
  await app.getButton(/^Order type/).click();
  await app.getRadio(new RegExp(`^${name}`)).click();
  await expect(app.getField('Order type')).toBeHidden();
}

export async function placeLimitBuy(app: AppPage, price: string, amount: string): Promise<void> {
  await app.getField('Limit price').fill(price);
  await app.getField('Amount in BTC').fill(amount);
  await app.getButton('Buy BTC').click();
  await expect(app.getField('Amount in BTC')).toHaveValue('');
}
