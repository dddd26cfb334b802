import { renderWithProviders } from '@test/jest/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { useState } from 'react';
import { Keypad } from './Keypad';
import { Text } from './Text';

function AmountWithKeypad({ decimals }: { decimals: number }) {
  const [value, setValue] = useState('');
  return (
    <>
      <Text testID="value">{value}</Text>
      <Keypad value={value} onChange={setValue} decimals={decimals} />
    </>
  );
}

const getKey = (name: string) => screen.getByRole('button', { name });

function pressKeys(names: string[], decimals = 2) {
  renderWithProviders(<AmountWithKeypad decimals={decimals} />);
  for (const name of names) fireEvent.press(getKey(name));
}

describe('Keypad', () => {
  it('puts a zero before a leading decimal point', () => {
    pressKeys(['Decimal point', '5']);
    expect(screen.getByTestId('value')).toHaveTextContent('0.5');
  });

  it('replaces a leading zero', () => {
    pressKeys(['0', '7']);
    expect(screen.getByTestId('value')).toHaveTextContent('7');
  });

  it('disables a second decimal point', () => {
    pressKeys(['1', 'Decimal point']);
    expect(getKey('Decimal point')).toBeDisabled();
  });

  it('disables digits once the fraction is full', () => {
    pressKeys(['1', 'Decimal point', '2', '5']);
    expect(getKey('9')).toBeDisabled();
  });

  it('disables the decimal point for an asset without decimals', () => {
    pressKeys(['1'], 0);
    expect(getKey('Decimal point')).toBeDisabled();
  });

  it('deletes the last character', () => {
    pressKeys(['1', '2', 'Delete']);
    expect(screen.getByTestId('value')).toHaveTextContent('1');
  });

  it('clears the amount on a long press of Delete', () => {
    pressKeys(['1', '2']);
    fireEvent(getKey('Delete'), 'longPress');
    expect(screen.getByTestId('value')).toBeEmptyElement();
  });
});

describe('Keypad in Russian', () => {
  beforeEach(() => i18next.changeLanguage('ru'));
  afterEach(() => act(() => i18next.changeLanguage('en')));

  it('shows a comma on the separator key', () => {
    pressKeys([]);
    expect(getKey('Десятичный разделитель')).toHaveTextContent(',');
  });
});
