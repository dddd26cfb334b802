import { expect, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { failRequests } from '../harness/requestFaults';
import { replyAsAgent, sendChatMessage } from '../harness/supportFlows';

test('support chat', async ({ app, context, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Support');
  await expect(app.getText('How can we help?')).toBeVisible();
  await app.captureScreenshots('support-empty');

  await app.getButton('Attach an image').click();
  await sendChatMessage(app, 'My ETH deposit hasn’t shown up yet.');
  const reply = 'I can see it. It has 7 of 12 confirmations, so it should arrive in a minute.';
  await replyAsAgent(server, user, reply);
  await expect(app.getText(reply)).toBeVisible();
  await context.route(`${server.url}/**`, (route) => route.abort());
  await app.navigate('SupportHistory');
  await app.getButton('Back').click();
  await expect(app.getText('You’re offline')).toBeVisible();
  await sendChatMessage(app, 'Great, thank you!');
  await app.captureScreenshots('support-chat');
});

test('chat language', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Support');
  await app.getButton('Chat language: English').click();
  await captureWhenShown(app, 'Türkçe', 'support-language');
});

test('ended and earlier chats', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Support');
  await sendChatMessage(app, 'Which network should I use for USDT?');
  await replyAsAgent(server, user, 'Use the one that the sender chose. Receive lists them all.');
  await captureWhenShown(app, 'Use the one that', 'support-with-agent');

  await app.getButton('End chat').click();
  await captureWhenShown(app, 'End this chat?', 'support-end');

  await page.getByRole('dialog').getByRole('button', { name: 'End chat' }).click();
  await captureWhenShown(app, 'This chat has ended', 'support-ended');

  await sendChatMessage(app, 'One more question');
  await captureWhenShown(app, 'Waiting for an agent', 'support-waiting');

  await app.getButton('Earlier chats').click();
  await captureWhenShown(app, 'Use the one that', 'support-history');

  await app.getButton(/^Use the one that/).click();
  await captureWhenShown(app, 'Which network', 'support-thread');
});

test('image that could not be sent', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Support');
  await failRequests(page, '**/support/messages');
  await app.getButton('Attach an image').click();
  await app.captureScreenshots('support-attachment');

  await sendChatMessage(app, 'Here is my receipt.');
  await captureWhenShown(app, 'Not sent.', 'support-not-sent');

  await app.getButton('Image').click();
  await page.getByRole('dialog').waitFor();
  await app.captureScreenshots('support-image');
});
