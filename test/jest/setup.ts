import './appState';
import '@/core/i18n';
import { notifyManager } from '@tanstack/react-query';
import { setUpTests } from 'react-native-reanimated';
import { useConnectivityStore } from '@/stores/connectivity';
import { usePriceStore } from '@/stores/prices';
import { useSessionStore } from '@/stores/session';
import { FakeWebSocket } from './FakeWebSocket';
import { mockApi } from './mockApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native views, and the sheet warns about a scroll view without a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();

// The default scheduler is a timer, which fires after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(() => {
  mockApi.reset();
  FakeWebSocket.instances = [];
  useConnectivityStore.setState(useConnectivityStore.getInitialState(), true);
  usePriceStore.setState(usePriceStore.getInitialState(), true);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
});
