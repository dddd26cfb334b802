import { SecondaryButton } from '../components';
import { useSignOut } from './session';

export function SignOutButton() {
  const { mutate, isPending } = useSignOut();
  return (
    <SecondaryButton size="3" loading={isPending} onClick={() => mutate()}>
      Sign out
    </SecondaryButton>
  );
}
