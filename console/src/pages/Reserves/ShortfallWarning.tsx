import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';
import { WarningCallout } from '../../components';

export function useReserves() {
  return useQuery({ queryKey: ['reserves'], queryFn: () => api.get('/reserves') });
}

export function ShortfallWarning() {
  const assets = useReserves().data?.snapshot?.assets ?? [];
  const symbols = assets.filter(({ status }) => status === 'shortfall').map(({ symbol }) => symbol);
  if (symbols.length === 0) return null;
  return (
    <WarningCallout>
      Reserve shortfall: the wallets hold less {symbols.join(', ')} than users are owed. Users see
      this too.
    </WarningCallout>
  );
}
