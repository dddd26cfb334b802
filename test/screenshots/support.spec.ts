import { expect, test } from '../harness';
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
