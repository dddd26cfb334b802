import { createHmac } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';
import type { DevServer, TestUser } from './DevServer';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const TOTP_STEP_SECONDS = 30;
const MAX_AUTHENTICATION_AGE_SECONDS = 15 * 60;

function decodeBase32(text: string): Buffer {
  const bits = [...text].map((digit) =>
    BASE32_ALPHABET.indexOf(digit).toString(2).padStart(5, '0'),
  );
  return Buffer.from(
    bits
      .join('')
      .match(/.{8}/g)
      ?.map((byte) => Number.parseInt(byte, 2)) ?? [],
  );
}

/** Moves the server's clock one step on and returns that step's RFC 6238 code, which is unused. */
export async function createTotpCode(server: DevServer, secret: string): Promise<string> {
  await server.advanceClock(TOTP_STEP_SECONDS);
  const { serverTime } = await server.request<{ serverTime: string }>('GET', '/prices');
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(Date.parse(serverTime) / 1000 / TOTP_STEP_SECONDS)));
  const digest = createHmac('sha1', decodeBase32(secret)).update(counter).digest();
  const value = digest.readUInt32BE(digest.readUInt8(digest.length - 1) & 0x0f) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, '0');
}

/** Waits for a mail with a code, and returns the newest code. */
export async function waitForMailedCode(server: DevServer, email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const texts = (await server.getMail(email)).map((mail) => mail.text).join('\n');
    code = texts.match(/Your code is (\d{6})/)?.[1] ?? '';
    expect(code).not.toBe('');
  }).toPass();
  return code;
}

export interface SecondFactor {
  secret: string;
  recoveryCodes: string[];
}

/** Switches TOTP on through the API, which ends every session but that of `user.accessToken`. */
export async function enableTwoFactor(server: DevServer, user: TestUser): Promise<SecondFactor> {
  await server.request('POST', '/auth/two-factor/email-code', { user });
  const { secret } = await server.request<SecondFactor>('POST', '/auth/two-factor/setup', {
    user,
    body: { password: user.password, emailCode: await waitForMailedCode(server, user.email) },
  });
  const { recoveryCodes } = await server.request<SecondFactor>('POST', '/auth/two-factor/enable', {
    user,
    body: { code: await createTotpCode(server, secret) },
  });
  return { secret, recoveryCodes };
}

/** Starts on the first step of the set-up, and ends on the QR code. */
export async function submitIdentityStep(
  app: AppPage,
  server: DevServer,
  user: TestUser,
): Promise<void> {
  await app.getField('Password').fill(user.password);
  await app.getField('Code from the e-mail').fill(await waitForMailedCode(server, user.email));
  await app.getButton('Continue').click();
}

export async function readSetupKey(app: AppPage): Promise<string> {
  const groupedKey = await app.getText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  return groupedKey.replaceAll(' ', '');
}

/** Waits until the app is signed in, then lets that sign-in become too old for a sensitive step. */
export async function expireAuthentication(app: AppPage, server: DevServer): Promise<void> {
  await expect(app.getText('Total balance')).toBeVisible();
  await server.advanceClock(MAX_AUTHENTICATION_AGE_SECONDS);
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name });
}
