import { pressBackButton } from '@test/jest/backButton';
import { renderWithProviders } from '@test/jest/render';
import { screen } from '@testing-library/react-native';
import { Sheet } from './Sheet';

async function renderSheet({ dismissible }: { dismissible: boolean }) {
  const onClose = jest.fn();
  renderWithProviders(
    <Sheet visible title="Rename" dismissible={dismissible} onClose={onClose}>
      {null}
    </Sheet>,
  );
  await screen.findByLabelText('Rename');
  return { onClose };
}

it('closes on the back button', async () => {
  const { onClose } = await renderSheet({ dismissible: true });

  await pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('swallows the back button while a request is in flight', async () => {
  const { onClose } = await renderSheet({ dismissible: false });

  expect(await pressBackButton()).toEqual({ hasExited: false });
  expect(onClose).not.toHaveBeenCalled();
});
