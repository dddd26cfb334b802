import { Card, Flex, Grid, Heading, IconButton, Text } from '@radix-ui/themes';
import { Plus, Trash2 } from 'lucide-react';
import { useFieldArray } from 'react-hook-form';
import { ErrorCallout, SecondaryButton } from '../../components';
import { SelectField, TextField } from '../../forms';
import { useNetworks } from '../Transfers/useNetworks';
import { type AssetFormControl, EMPTY_NETWORK } from './assetForm';

export function NetworkFields({ control }: { control: AssetFormControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'networks' });
  const networks = useNetworks();
  const options = Object.fromEntries(
    networks.data?.map(({ network, name }) => [network, name]) ?? [],
  );
  return (
    <Flex direction="column" gap="3">
      <Flex align="center" justify="between">
        <Heading as="h3" size="3">
          Networks
        </Heading>
        <SecondaryButton onClick={() => append(EMPTY_NETWORK)}>
          <Plus size={16} /> Add network
        </SecondaryButton>
      </Flex>
      <ErrorCallout error={networks.error} onRetry={networks.refetch} />
      {fields.length === 0 && (
        <Text size="2" color="gray">
          Without a network, the coin can be traded but not sent or received.
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <Card key={id} size="2">
          <Grid columns="180px 1fr auto" gap="4" mb="3">
            <SelectField
              control={control}
              name={`networks.${index}.network`}
              label="Network"
              options={options}
            />
            <TextField
              control={control}
              name={`networks.${index}.contract`}
              label="Contract"
              placeholder="Empty for the network’s own coin"
            />
            <IconButton
              type="button"
              size="3"
              variant="soft"
              color="gray"
              mt="5"
              aria-label="Remove network"
              onClick={() => remove(index)}
            >
              <Trash2 size={16} />
            </IconButton>
          </Grid>
          <Grid columns="180px 1fr 1fr" gap="4">
            <TextField
              control={control}
              name={`networks.${index}.chainDecimals`}
              label="On-chain decimals"
              inputMode="numeric"
            />
            <TextField
              control={control}
              name={`networks.${index}.minWithdraw`}
              label="Minimum withdrawal"
              inputMode="decimal"
            />
            <TextField
              control={control}
              name={`networks.${index}.withdrawFee`}
              label="Withdrawal fee"
              inputMode="decimal"
            />
          </Grid>
        </Card>
      ))}
    </Flex>
  );
}
