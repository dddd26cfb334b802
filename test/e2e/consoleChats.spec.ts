import { type DevServer, expect, type TestUser, test } from '../harness';
import {
  claimChat,
  createImageFile,
  openChat,
  postChatMessage,
  sendReply,
} from '../harness/consoleFlows';
import { sendChatMessage } from '../harness/supportFlows';

async function createWaitingUser(server: DevServer, text = 'Hello'): Promise<TestUser> {
  const user = await server.createUser();
  await postChatMessage(server, user, { language: 'en', text });
  return user;
}

test('a Turkish chat with a message queued offline is answered and closed', async ({
  app,
  page,
  staffConsole,
}) => {
  await staffConsole.openAsNewStaff('agent');
  const user = await app.openAsNewUser();
  await app.navigate('Support');
  await app.getButton('Chat language: English').click();
  await app.getRadio('Türkçe').click();
  await sendChatMessage(app, 'Merhaba');
  await claimChat(staffConsole, user);
  await expect(staffConsole.getField('Reply in Turkish')).toBeVisible();

  await page.context().setOffline(true);
  await expect(app.getText('You’re offline')).toBeVisible();
  await sendChatMessage(app, 'Kartım neden reddedildi?');
  await expect(app.getText('Will send when you’re back online')).toBeVisible();
  await page.context().setOffline(false);

  const messages = staffConsole.page.getByRole('log').getByRole('paragraph');
  await expect(messages).toHaveText(['Merhaba', 'Kartım neden reddedildi?']);
  await sendReply(staffConsole, 'Bankanız işlemi onaylamadı.');
  await expect(app.getText('Bankanız işlemi onaylamadı.')).toBeVisible();
  await staffConsole.getButton('Close chat').click();
  await staffConsole.submitDialog('Close chat');
  await expect(app.getText('This chat has ended')).toBeVisible();
});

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

test('a chat that a proxy refuses shows a general error', async ({ staffConsole, server }) => {
  await staffConsole.openAsNewStaff('agent');
  await openChat(staffConsole, await createWaitingUser(server));
  await staffConsole.page.route(/\/agent\/support\/threads\/\d+$/, (route) =>
    route.fulfill({ status: 403, body: 'Forbidden' }),
  );

  await staffConsole.page.reload();

  await expect(staffConsole.getText('Something went wrong on our side.')).toBeVisible();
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
