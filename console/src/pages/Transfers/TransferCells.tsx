import type { Schemas } from '@/core/api';
import { TwoLines } from '../../components';
import { format } from '../../utils/format';

interface TransferCellProps {
  transfer: Schemas['Transfer'];
}

export function AmountCell({ transfer }: TransferCellProps) {
  return (
    <TwoLines
      title={format.coin(transfer.amount, transfer.symbol)}
      subtitle={format.fiat(transfer.valueUsd)}
    />
  );
}

export function AddressCell({ transfer: { networkName, address, memo } }: TransferCellProps) {
  return <TwoLines title={networkName} subtitle={memo ? `${address} · memo ${memo}` : address} />;
}
