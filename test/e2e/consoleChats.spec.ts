import { type DevServer, expect, type TestUser, test } from '../harness';
import { claimChat, createImageFile, openChat, sendChatMessage } from '../harness/supportFlows';

async function createWaitingUser(server: DevServer, text = 'Hello'): Promise<TestUser> {
  const user = await server.createUser();
  await sendChatMessage(server, user, { language: 'en', text });
  return user;
}

test('markup in a message is shown as text', async ({ staffConsole, server }) => {
  const text = '<b>Help</b> & <i>thanks</i>';
  await staffConsole.openAsNewStaff('agent');

  await openChat(staffConsole, await createWaitingUser(server, text));

  await expect(staffConsole.page.getByRole('log')).toContainText(text);
});

test('a chat that a colleague takes leaves the screen', async ({ staffConsole, server }) => {
  await staffConsole.openAsNewStaff('agent');
  await openChat(staffConsole, await createWaitingUser(server));
  await expect(staffConsole.getButton('Take this chat')).toBeVisible();
  const threadId = new URL(staffConsole.page.url()).searchParams.get('chat');

  const colleague = await server.createUser({ role: 'agent' });
  await server.request('POST', `/agent/support/threads/${threadId}/claim`, { user: colleague });

  await expect(staffConsole.getText('Another agent has already taken this chat.')).toBeVisible();
});

test('an agent attaches an image', async ({ staffConsole, server }) => {
  await staffConsole.openAsNewStaff('agent');
  await claimChat(staffConsole, await createWaitingUser(server));

  await staffConsole.page.locator('input[type=file]').setInputFiles(await createImageFile());
  await staffConsole.getButton('Send').click();

  await expect(staffConsole.page.getByRole('img', { name: 'Attached image' })).toHaveJSProperty(
    'naturalWidth',
    240,
  );
});

test('a reply that fails stays in the field and can be sent again', async ({
  staffConsole,
  server,
}) => {
  await staffConsole.openAsNewStaff('agent');
  await claimChat(staffConsole, await createWaitingUser(server));
  await staffConsole.getField('Reply in English').fill('One moment');
  await server.setFaults({ status: 500 });
  await staffConsole.getButton('Send').click();
  await expect(staffConsole.page.getByRole('alert').first()).toBeVisible();

  await server.setFaults({});
  await staffConsole.getButton('Send').click();

  await expect(staffConsole.page.getByRole('log').getByText('One moment')).toHaveCount(1);
});
