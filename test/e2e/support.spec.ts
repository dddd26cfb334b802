import { expect, type TestUser, test } from '../harness';
import { createLargeWithdrawal, freezeAccount, rejectWithdrawal } from '../harness/staffWork';
import {
  getLatestThread,
  listLatestMessages,
  replyAsAgent,
  sendChatMessage,
} from '../harness/supportFlows';

test('messages queued offline survive a restart and arrive once, in order', async ({
  app,
  page,
  server,
}) => {
  const user = await app.openAsNewUser();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(user.email);
  await page.route(`${server.url}/**`, (route) => route.abort());
  await app.open('support');
  await expect(app.getText('You’re offline')).toBeVisible();
  await app.getButton('Chat language: English').click();
  await app.getRadio('Türkçe').click();
  await sendChatMessage(app, 'Merhaba');
  await sendChatMessage(app, 'Yatırdığım ETH gelmedi');
  await expect(app.getText('Will send when you’re back online')).toBeVisible();

  await page.unrouteAll();
  await app.open('support');

  const thread = await getLatestThread(server, user);
  expect(thread.language).toBe('tr');
  await expect
    .poll(() => server.request('GET', `/support/threads/${thread.id}/messages`, { user }))
    .toMatchObject({ items: [{ text: 'Yatırdığım ETH gelmedi' }, { text: 'Merhaba' }] });
  await expect(app.getText('Sending…')).toBeHidden();
  await expect(app.getText('Merhaba')).toHaveCount(1);
});

test('a reply is counted as unread until the chat is opened', async ({ app, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Profile');
  await app.getButton('Chat with support').click();
  await sendChatMessage(app, 'Hello');
  await app.getButton('Back').click();

  await replyAsAgent(server, user, 'How can I help?');
  await app.getButton('Chat with support, 1 unread reply').click();
  await expect(app.getText('How can I help?')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getButton('Chat with support')).toBeVisible();
});

test('an ended chat can be read under earlier chats, with its image', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Support');
  await app.getButton('Attach an image').click();
  await sendChatMessage(app, 'My receipt');
  await app.getButton('End chat').click();
  await app.getField('End this chat?').getByRole('button', { name: 'End chat' }).click();
  await expect(app.getText('This chat has ended')).toBeVisible();
  await sendChatMessage(app, 'Another question');

  await app.getButton('Earlier chats').click();
  await app.getButton(/^My receipt/).click();

  await expect(app.getButton('Image')).toBeVisible();
});

test.describe('a refused message', () => {
  let user: TestUser;

  test.beforeEach(async ({ app, page, server }) => {
    const refusal = { code: 'invalid_request', message: 'We can’t accept this image.' };
    await page.route(
      `${server.url}/support/messages`,
      (route) => route.fulfill({ status: 422, json: refusal }),
      { times: 1 },
    );
    user = await app.openAsNewUser();
    await app.navigate('Support');
    await app.getButton('Attach an image').click();
    await sendChatMessage(app, 'My receipt');
    await expect(app.getText(`Not sent. ${refusal.message}`)).toBeVisible();
  });

  test('is delivered once after Try again', async ({ app, server }) => {
    await app.getButton('Try again').click();

    await expect(app.getText('Waiting for an agent')).toBeVisible();
    await expect(app.getText('Not sent.')).toBeHidden();
    await expect(app.getText('My receipt')).toHaveCount(1);
    expect(await listLatestMessages(server, user)).toMatchObject([{ text: 'My receipt' }]);
  });

  test('is never delivered after Delete', async ({ app, server }) => {
    await app.getButton('Delete').click();

    await expect(app.getText('My receipt')).toBeHidden();
    await sendChatMessage(app, 'Hello');
    expect(await listLatestMessages(server, user)).toMatchObject([{ text: 'Hello' }]);
  });
});

test('a suggested topic fills the message', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Support');

  await app.getButton('My card payment failed').click();

  await expect(app.getField('Message')).toHaveValue('My card payment failed');
});

test('another language ends the chat and applies to the next one', async ({ app, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Support');
  await sendChatMessage(app, 'Hello');
  await expect(app.getText('Waiting for an agent')).toBeVisible();

  await app.getButton('Chat language: English').click();
  await app.getRadio('Español').click();
  await app.getField('End this chat?').getByRole('button', { name: 'End chat' }).click();
  await expect(app.getText('This chat has ended')).toBeVisible();
  await sendChatMessage(app, 'Hola');

  await expect.poll(() => getLatestThread(server, user)).toMatchObject({ language: 'es' });
});

test('a frozen account leads to support', async ({ app, server }) => {
  await freezeAccount(server, await app.openAsNewUser());

  await app.getButton(/^Your account is frozen/).click();

  await expect(app.getText('How can we help?')).toBeVisible();
});

test('a send that staff rejected leads to support', async ({ app, server }) => {
  await server.setPrice('BTC', '50000');
  const { user, transferId } = await createLargeWithdrawal(server);
  await rejectWithdrawal(server, transferId);
  await app.openAs(user);
  await app.navigate('Transfer', { id: transferId });

  await app.getButton('Chat with support').click();

  await expect(app.getText('How can we help?')).toBeVisible();
});
