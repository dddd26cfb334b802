import { Dialog, Flex } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { CopyableText, DetailList, DetailRow, QueryState, SecondaryButton } from '../../components';
import { format } from '../../utils/format';

/** The node is asked for every token of the network. */
const NODE_TIMEOUT_MS = 120_000;

export function HotWalletDialog({
  report: { network, name },
}: {
  report: Schemas['NetworkReport'];
}) {
  return (
    <Dialog.Root>
      <Dialog.Trigger>
        <SecondaryButton>Hot wallet</SecondaryButton>
      </Dialog.Trigger>
      <Dialog.Content maxWidth="560px">
        <Dialog.Title mb="2">{name} hot wallet</Dialog.Title>
        <Dialog.Description size="2" color="gray" mb="4">
          Withdrawals are paid from it. To add funds, send them to this address.
        </Dialog.Description>
        <Flex direction="column" gap="4">
          <HotWallet network={network} />
          <Flex justify="end">
            <Dialog.Close>
              <SecondaryButton size="3">Close</SecondaryButton>
            </Dialog.Close>
          </Flex>
        </Flex>
      </Dialog.Content>
    </Dialog.Root>
  );
}

function HotWallet({ network }: { network: string }) {
  const query = useQuery({
    queryKey: ['hotWallet', network],
    queryFn: () =>
      api.get('/admin/networks/{network}/hot-wallet', {
        path: { network },
        timeoutMs: NODE_TIMEOUT_MS,
      }),
    refetchOnWindowFocus: false,
  });
  return (
    <QueryState query={query}>
      {({ address, holdings }) => (
        <>
          <CopyableText text={address} />
          <DetailList>
            {Object.entries(holdings).map(([symbol, amount]) => (
              <DetailRow key={symbol} label={symbol}>
                {format.number(amount)}
              </DetailRow>
            ))}
          </DetailList>
        </>
      )}
    </QueryState>
  );
}
