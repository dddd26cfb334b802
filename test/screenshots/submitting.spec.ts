import { type AppPage, expect, test } from '../harness';
import { reviewOrder, typeOnKeypad } from '../harness/liteOrder';
import { getNftTiles, openMarketplace } from '../harness/nftFlows';
import { stallRequests } from '../harness/requestFaults';
import { BITCOIN_ADDRESS, fillSendForm } from '../harness/transferFlows';

/** Presses the button whose request is stalled. */
async function captureSubmission(app: AppPage, buttonName: string | RegExp, name: string) {
  await app.getButton(buttonName).click();
  await expect(app.getButton(buttonName)).toBeDisabled();
  await app.captureScreenshots(`${name}-submitting`);
}

test('buy while it is submitted', async ({ app, page, server }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await stallRequests(page, `${server.url}/orders`);
  await reviewOrder(app, 'Buy', '100');
  await captureSubmission(app, 'Confirm', 'buy');
});

test('send while it is submitted', async ({ app, page, server }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1142' } });
  await stallRequests(page, `${server.url}/transfers`);
  await app.navigate('Send');
  await fillSendForm(app, BITCOIN_ADDRESS, '0.025');
  await app.getButton('Review send').click();
  await captureSubmission(app, 'Continue', 'send');
});

test('Earn subscription while it is submitted', async ({ app, page, server }) => {
  await app.openAsNewUser({ balances: { USDT: '3000' } });
  await app.navigate('Tabs', { screen: 'Earn' });
  await app.getButton(/^USDT 30 days/).click();
  await typeOnKeypad(app, '1000');
  await app.getButton('Review').click();
  await stallRequests(page, `${server.url}/earn/subscribe`);
  await captureSubmission(app, 'Start earning', 'earn');
});

test('NFT purchase while it is submitted', async ({ app, page, server }) => {
  await app.openAsNewUser({ balances: { ETH: '5', SOL: '20', USDT: '900' } });
  await stallRequests(page, `${server.url}/nft/*/buy`);
  await openMarketplace(app);
  await getNftTiles(page).first().click();
  await app.getButton(/^Buy for/).click();
  await captureSubmission(app, /^Pay /, 'nft-purchase');
});

test('cash while it is submitted', async ({ app, page, server }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await stallRequests(page, `${server.url}/cash/*`);
  await app.getButton('Add cash').click();
  await typeOnKeypad(app, '200');
  await app.getButton('Review').click();
  await captureSubmission(app, 'Confirm', 'cash');
});
