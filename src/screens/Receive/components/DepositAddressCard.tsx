import { useTranslation } from 'react-i18next';
import {
  AddressText,
  Banner,
  Card,
  CopyRow,
  QrCode,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components';
import type { TransferNetwork } from '@/core/query/transfers';
import { useIsShortWindow } from '@/utils';

interface DepositAddressCardProps {
  symbol: string;
  network: TransferNetwork;
  address: string;
  memo: string | null;
}

export function DepositAddressCard({ symbol, network, address, memo }: DepositAddressCardProps) {
  const { t } = useTranslation();
  const isShort = useIsShortWindow();
  const memoKind = network.memoKind ?? 'text';

  return (
    <>
      {memo !== null && (
        <Card padding="details">
          <CopyRow
            label={t(`transfer.memo.${memoKind}`)}
            value={memo}
            copyLabel={t('transfer.copyMemo')}
          />
          <Text variant="label" tone="warning" className="mb-2">
            {t(`receive.memoRequired.${memoKind}`)}
          </Text>
        </Card>
      )}
      <Card className={isShort ? undefined : 'py-6'}>
        <QrCode value={address} label={t('receive.qrCode')} size={isShort ? 140 : 196} />
        <Text variant="label" tone="muted" className="mb-1.5 mt-4 text-center">
          {t('transfer.yourAddress')}
        </Text>
        <AddressText
          testID="deposit-address"
          address={address}
          emphasizeEnds
          className="max-w-[280px] self-center text-center"
        />
      </Card>
      <Banner message={t('receive.warning', { symbol, network: network.name })} />
    </>
  );
}

export function DepositAddressSkeleton() {
  return (
    <Card className="py-6">
      <SkeletonGroup className="items-center gap-4">
        <Skeleton className="h-[230px] w-[230px] rounded-card" />
        <Skeleton className="h-3 w-20 rounded-full" />
        <Skeleton className="h-8 w-56 rounded-control" />
      </SkeletonGroup>
    </Card>
  );
}
