import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderWithProviders } from '@test/jest/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Screen } from './Screen';

const Stack = createNativeStackNavigator();

function StartScreen() {
  const navigation = useNavigation();
  return <Button label="Open" onPress={() => navigation.navigate('ChangePassword')} />;
}

function openForm({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Security" component={StartScreen} />
      <Stack.Screen name="ChangePassword">
        {() => (
          <Screen title="Form">
            <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
          </Screen>
        )}
      </Stack.Screen>
    </Stack.Navigator>,
  );
  fireEvent.press(screen.getByText('Open'));
}

it('lets the user leave a form without input', () => {
  openForm({ hasUnsavedInput: false });

  fireEvent.press(screen.getByLabelText('Back'));

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});

it('leaves a form with input after confirmation', async () => {
  openForm({ hasUnsavedInput: true });

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Leave'));

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});

it('keeps the form when the user cancels', async () => {
  openForm({ hasUnsavedInput: true });

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByText('Keep going'));

  expect(screen.getByText('Form')).toBeOnTheScreen();
});
