import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ConsolePage } from './ConsolePage';
import type { DevServer, TestUser } from './DevServer';

/** A plain PNG, in the shape that Playwright's `setInputFiles` takes. */
export async function createImageFile(background = '#22C7B5') {
  const image = sharp({ create: { width: 240, height: 160, channels: 3, background } });
  return { name: 'image.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
}

/** Sends a chat message as `user`, without the app. */
export async function postChatMessage(
  server: DevServer,
  user: TestUser,
  fields: { language: string; text: string },
): Promise<void> {
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...fields, clientId: randomUUID() })) {
    body.append(name, value);
  }
  const headers = { Authorization: `Bearer ${user.accessToken}` };
  const response = await fetch(`${server.url}/support/messages`, { method: 'POST', headers, body });
  if (!response.ok) {
    throw new Error(`POST /support/messages returned ${response.status}: ${await response.text()}`);
  }
}

export async function openChat(staffConsole: ConsolePage, user: TestUser): Promise<void> {
  await staffConsole.page.getByRole('link', { name: user.email }).click();
}

export async function claimChat(staffConsole: ConsolePage, user: TestUser): Promise<void> {
  await openChat(staffConsole, user);
  await staffConsole.getButton('Take this chat').click();
}

export async function sendReply(staffConsole: ConsolePage, text: string): Promise<void> {
  await staffConsole.page.getByRole('textbox', { name: /^Reply in/ }).fill(text);
  await staffConsole.getButton('Send').click();
}
