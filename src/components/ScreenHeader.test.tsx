import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderWithProviders } from '@test/jest/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ScreenHeader } from './ScreenHeader';

const Stack = createNativeStackNavigator();

function TwoStepScreen() {
  const [stepNumber, setStepNumber] = useState(2);
  const onBack = stepNumber === 2 ? () => setStepNumber(1) : undefined;
  return <ScreenHeader title={`Step ${stepNumber}`} onBack={onBack} />;
}

function renderSecondStep() {
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Steps" component={TwoStepScreen} />
    </Stack.Navigator>,
  );
}

function isSwipeEnabled(): boolean {
  return screen.root.find(({ type }) => String(type) === 'RNSScreen').props.gestureEnabled;
}

describe('on ios', () => {
  it('disables the swipe while onBack is set', () => {
    renderSecondStep();

    expect(isSwipeEnabled()).toBe(false);
  });

  it('restores the swipe on the first step', () => {
    renderSecondStep();

    fireEvent.press(screen.getByLabelText('Back'));

    expect(isSwipeEnabled()).toBe(true);
  });
});
