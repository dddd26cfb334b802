import { fireEvent, render, screen } from '@testing-library/react-native';
import { SecureWebForm } from './SecureWebForm';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const RETURN_URL = 'sterna://cards/return';

function renderForm() {
  const callbacks = { onComplete: jest.fn(), onError: jest.fn() };
  render(
    <SecureWebForm
      url="https://provider.example.com/form"
      returnUrl={RETURN_URL}
      accessibilityLabel="Card form"
      {...callbacks}
    />,
  );
  return callbacks;
}

function getWebView() {
  return screen.getByLabelText('Card form');
}

function shouldLoadUrl(url: string): boolean {
  return getWebView().props.onShouldStartLoadWithRequest({ url });
}

it('completes once, with the query of the return URL', () => {
  const { onComplete } = renderForm();
  shouldLoadUrl(`${RETURN_URL}?token=abc`);
  shouldLoadUrl(`${RETURN_URL}?token=abc`);

  expect(onComplete.mock.calls).toEqual([[`${RETURN_URL}?token=abc`]]);
});

it("loads an issuer's https page", () => {
  renderForm();

  expect(shouldLoadUrl('https://issuer.example.com/challenge')).toBe(true);
});

it.each([RETURN_URL, 'http://provider.example.com/form', 'sterna://send'])(
  'does not load %s',
  (url) => {
    renderForm();

    expect(shouldLoadUrl(url)).toBe(false);
  },
);

it('reports a server error', () => {
  const { onError } = renderForm();
  fireEvent(getWebView(), 'httpError', { nativeEvent: { statusCode: 503 } });

  expect(onError).toHaveBeenCalledWith(
    new Error('The secure form failed to load: HTTP status 503'),
  );
});

it('ignores a load error after completion', () => {
  const { onError } = renderForm();
  shouldLoadUrl(RETURN_URL);
  fireEvent(getWebView(), 'error', { nativeEvent: { description: 'Frame load interrupted' } });

  expect(onError).not.toHaveBeenCalled();
});
