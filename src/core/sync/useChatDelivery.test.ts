import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeWebSocket } from '@test/jest/FakeWebSocket';
import { createErrorBody, mockApi } from '@test/jest/mockApi';
import { renderHookWithProviders } from '@test/jest/render';
import { act, waitFor } from '@testing-library/react-native';
import { type ServerMessage, stream } from '@/core/api';
import { useUser } from '@/core/query/user';
import { enqueueMessage, useChatQueueStore } from '@/stores/chatQueue';
import { endSession, startSession } from '@/stores/session';
import { useChatDelivery } from './useChatDelivery';

const USER_ID = '1';

function enqueueTexts(userId: string, ...texts: string[]) {
  for (const text of texts) enqueueMessage(userId, { language: 'en', text });
}

function connectStream() {
  stream.connect();
  FakeWebSocket.getLatest().simulateOpen();
}

async function startDelivery() {
  mockApi.onGet('/me').reply(200, { id: USER_ID });
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });
  connectStream();
  const { result } = renderHookWithProviders(() => {
    useChatDelivery();
    return useUser();
  });
  await waitFor(() => expect(result.current.data).toBeDefined());
}

/** Returns the chat messages of the latest connection, without periodic repeats. */
function getSentMessages() {
  const frames = FakeWebSocket.getLatest().sentMessages as Record<string, string>[];
  const sends = frames.filter((frame) => frame.type === 'send');
  return [...new Map(sends.map((frame) => [frame.clientId, frame])).values()];
}

const getSentTexts = () => getSentMessages().map((message) => message.text);
const getQueue = () => useChatQueueStore.getState().messages;

function receiveMessage(message: object) {
  return act(async () => FakeWebSocket.getLatest().simulateMessage(message as ServerMessage));
}

function rejectFirstMessage(code: string) {
  const clientId = getQueue()[0]?.clientId;
  return receiveMessage({ type: 'send_failed', clientId, error: createErrorBody(code) });
}

beforeEach(() => {
  useChatQueueStore.setState({ ownerId: null, messages: [] });
});
afterEach(() => stream.disconnect());

it('sends a message only after the previous one is acknowledged', async () => {
  enqueueTexts(USER_ID, 'first', 'second');
  await startDelivery();
  expect(getSentTexts()).toEqual(['first']);

  const clientId = getQueue()[0]?.clientId;
  await receiveMessage({ type: 'message', message: { sender: 'user', clientId } });

  await waitFor(() => expect(getSentTexts()).toEqual(['first', 'second']));
});

it('repeats an unacknowledged message with the same clientId after a reconnection', async () => {
  enqueueTexts(USER_ID, 'first');
  await startDelivery();
  const firstAttempt = getSentMessages();

  connectStream();
  await receiveMessage({ type: 'authenticated' });

  expect(firstAttempt).toHaveLength(1);
  expect(getSentMessages()).toEqual(firstAttempt);
});

it('delivers a message that was queued before a restart', async () => {
  enqueueTexts(USER_ID, 'first');
  const savedQueue = `${await AsyncStorage.getItem('chatQueue')}`;
  useChatQueueStore.setState({ ownerId: null, messages: [] });
  await AsyncStorage.setItem('chatQueue', savedQueue);

  await useChatQueueStore.persist.rehydrate();
  await startDelivery();

  expect(getSentTexts()).toEqual(['first']);
});

it('never sends the messages of another account', async () => {
  enqueueTexts('2', 'from another account');
  await startDelivery();

  await act(async () => enqueueTexts(USER_ID, 'own'));

  expect(getSentTexts()).toEqual(['own']);
});

it.each([
  ['signedOut', 0],
  ['expired', 1],
] as const)('after a session ends as %s, keeps %i of 1 queued messages', async (reason, count) => {
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });
  enqueueTexts(USER_ID, 'first');

  await endSession(reason);

  expect(getQueue()).toHaveLength(count);
});

it('keeps a refused message with its error', async () => {
  enqueueTexts(USER_ID, 'first');
  await startDelivery();

  await rejectFirstMessage('invalid_request');

  expect(getQueue()[0]?.error).toEqual({ message: 'invalid_request', language: 'en' });
});

it('continues with the next message after a refusal', async () => {
  enqueueTexts(USER_ID, 'first', 'second');
  await startDelivery();

  await rejectFirstMessage('invalid_request');

  expect(getSentTexts()).toEqual(['first', 'second']);
});

it('keeps the order when a message is rate limited', async () => {
  enqueueTexts(USER_ID, 'first', 'second');
  await startDelivery();

  await rejectFirstMessage('rate_limited');

  expect(getSentTexts()).toEqual(['first']);
});

it('abandons an image upload after three attempts', async () => {
  enqueueMessage(USER_ID, { language: 'en', text: '', photo: { uri: 'file:///receipt.jpg' } });
  mockApi.onPost('/support/messages').reply(500);
  await startDelivery();

  await waitFor(() => expect(getQueue()[0]?.error).toBeDefined());

  expect(mockApi.history.post).toHaveLength(3);
});
