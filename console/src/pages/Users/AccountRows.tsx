import type { Schemas } from '@/core/api';
import { DetailRow, StatusBadge } from '../../components';
import { getCountryName } from '../../utils/format';

export function AccountRows({ user }: { user: Schemas['User'] }) {
  return (
    <>
      <DetailRow label="Account">
        <StatusBadge status={user.status} />
      </DetailRow>
      <DetailRow label="Identity">
        <StatusBadge status={user.kycStatus} />
      </DetailRow>
      <DetailRow label="Country">{getCountryName(user.country)}</DetailRow>
      <DetailRow label="2-factor">{user.twoFactorEnabled ? 'On' : 'Off'}</DetailRow>
    </>
  );
}
