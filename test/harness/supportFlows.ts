<<<<<<< HEAD
import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';
import type { DevServer, TestUser } from './DevServer';

export async function sendChatMessage(app: AppPage, text: string): Promise<void> {
  await app.getField('Message').fill(text);
  await app.getButton('Send message').click();
}

/** Waits until `user` has a thread, and returns the newest. */
export async function getLatestThread(server: DevServer, user: TestUser) {
  type Thread = { id: string; language: string };
  const listThreads = async () =>
    (await server.request<{ items: Thread[] }>('GET', '/support/threads', { user })).items;
  await expect.poll(listThreads).not.toEqual([]);
  return (await listThreads())[0] as Thread;
}

/** Claims the user's thread as a new agent and answers it. */
export async function replyAsAgent(server: DevServer, user: TestUser, text: string): Promise<void> {
  const agent = await server.createUser({ role: 'agent' });
  const threadPath = `/agent/support/threads/${(await getLatestThread(server, user)).id}`;
  await server.request('POST', `${threadPath}/claim`, { user: agent });

  const body = new FormData();
  body.append('clientId', crypto.randomUUID());
  body.append('text', text);
  const response = await fetch(`${server.url}${threadPath}/messages`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${agent.accessToken}` },
    body,
  });
  expect(response.status).toBe(200);
=======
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
export async function sendChatMessage(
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
>>>>>>> c5c06fb (Add the staff routes and the web console)
}
