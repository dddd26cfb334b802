import { format } from 'node:util';

/** react-native-toast-notifications imports React Native's deprecated `SafeAreaView`. */
const EXPECTED_WARNING = /^SafeAreaView has been deprecated/;

const unexpectedCalls: Error[] = [];

// Throwing from the call itself would not fail the test when React or a library catches the error.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => {
    const message = format(...values);
    if (!EXPECTED_WARNING.test(message)) {
      unexpectedCalls.push(new Error(`Unexpected console.${method}: ${message}`));
    }
  };
}

function throwFirstUnexpectedCall(): void {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) throw firstCall;
}

afterEach(throwFirstUnexpectedCall);
afterAll(throwFirstUnexpectedCall);
