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

/** Returns the messages of the user's newest thread, newest first. */
export async function listLatestMessages(server: DevServer, user: TestUser) {
  const path = `/support/threads/${(await getLatestThread(server, user)).id}/messages`;
  return (await server.request<{ items: { text: string }[] }>('GET', path, { user })).items;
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
}
