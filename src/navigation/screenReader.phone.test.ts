import { createUser } from '@test/fakes/apiData';
import { advanceTime, launchApp, launchSignedInApp, openScreen } from '@test/jest/launchApp';
import { act, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { navigationRef } from './navigationRef';

/** The required parameters of every screen. */
const PARAMS = {
  cause: 'signUp',
  direction: 'deposit',
  email: 'user@sterna.test',
  id: '1',
  orderId: '1',
  planId: '1',
  productId: '1',
  returnTo: 'Send',
  side: 'sell',
  symbol: 'BTC',
  threadId: '1',
};

function isControl({ type, props }: ReactTestInstance): boolean {
  const isPressable = props.onClick !== undefined && props.accessible !== false;
  return typeof type === 'string' && (isPressable || /^TextInput$|Switch$/.test(type));
}

function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getName(control: ReactTestInstance): string {
  return control.props['aria-label'] ?? control.props.accessibilityLabel ?? getText(control);
}

function countUnnamedControls(): number {
  const controls = screen.root.findAll(isControl);
  expect(controls).not.toHaveLength(0);
  return controls.filter((control) => getName(control).trim() === '').length;
}

/** Visits each screen of the root stack, and returns those that have a control without a name. */
async function findFailingScreens(): Promise<string[]> {
  const [firstName, ...otherNames] = navigationRef.getRootState()?.routeNames ?? [];
  expect(otherNames).not.toHaveLength(0);
  const failingNames = countUnnamedControls() > 0 ? [`${firstName}`] : [];
  for (const name of otherNames) {
    await openScreen(name, PARAMS);
    if (countUnnamedControls() > 0) failingNames.push(name);
    act(() => navigationRef.goBack());
    await advanceTime();
  }
  return failingNames;
}

it('names every control of the signed-out screens', async () => {
  await launchApp();

  expect(await findFailingScreens()).toEqual([]);
});

it('names every control of the signed-in screens', async () => {
  await launchSignedInApp();

  expect(await findFailingScreens()).toEqual([]);
});

it.each([
  ['Home', 'pro'],
  ['Markets', 'lite'],
  ['Nfts', 'lite'],
  ['Trade', 'pro'],
  ['Earn', 'lite'],
  ['Wallet', 'lite'],
] as const)('names every control of the %s tab', async (name, uiMode) => {
  await launchSignedInApp({ user: createUser({ uiMode }) });

  await openScreen('Tabs', { screen: name });

  expect(countUnnamedControls()).toBe(0);
});
