import { useUser } from '@/core/query/user';
import { useIsOffline } from '@/stores';

/** Tells whether the user can move money now. `VerificationLock` explains `isLocked`. */
export function useMoneyActions() {
  const user = useUser().data;
  const isOffline = useIsOffline();
  const isPermitted = user?.kycStatus === 'approved' && user.status === 'active';

  return {
    isEnabled: isPermitted && !isOffline,
    isLocked: user !== undefined && !isPermitted,
    isOffline,
  };
}
