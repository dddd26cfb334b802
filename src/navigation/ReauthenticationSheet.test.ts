import { advanceTime, launchSignedInApp } from '@test/jest/launchApp';
import { act, screen } from '@testing-library/react-native';
import { requestReauthentication } from '@/stores/reauthentication';
import { endSession } from '@/stores/session';

it('cancels a waiting request when the session ends', async () => {
  const onAnswer = jest.fn();
  await launchSignedInApp();
  act(() => void requestReauthentication().then(onAnswer));
  await advanceTime();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();

  await act(() => endSession('expired'));

  expect(onAnswer).toHaveBeenCalledWith(false);
});
