import { Grid } from '@radix-ui/themes';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { AddButton } from '../../components';
import { FormDialog, positiveDecimal, requiredText, SelectField, TextField } from '../../forms';

export const ACCOUNT_NAMES: Record<Schemas['OperatorAccount'], string> = {
  treasury: 'Treasury',
  earn_interest: 'Earn interest',
  protection_fund: 'Protection fund',
  fees: 'Fees',
};

const DIRECTION_NAMES: Record<Schemas['FundingDirection'], string> = {
  deposit: 'Paid in',
  withdrawal: 'Taken out',
};

const fundingSchema = z.object({
  account: z.enum(['treasury', 'earn_interest', 'protection_fund', 'fees']),
  direction: z.enum(['deposit', 'withdrawal']),
  symbol: requiredText,
  amount: positiveDecimal,
  reference: requiredText,
});

export function FundingDialog({ account }: { account: Schemas['OperatorAccount'] }) {
  return (
    <FormDialog
      trigger={<AddButton>Record funding</AddButton>}
      title="Record funding"
      description="This books a payment that has already happened on a chain or at the bank. It moves no money itself."
      schema={fundingSchema}
      defaultValues={{ account, direction: 'deposit', symbol: '', amount: '', reference: '' }}
      submitLabel="Record"
      onSubmit={(body, { idempotencyKey }) =>
        api.post('/admin/house/fundings', { body, idempotencyKey })
      }
    >
      {(control) => (
        <>
          <Grid columns="2" gap="4">
            <SelectField control={control} name="account" label="Account" options={ACCOUNT_NAMES} />
            <SelectField
              control={control}
              name="direction"
              label="Direction"
              options={DIRECTION_NAMES}
            />
            <TextField
              control={control}
              name="symbol"
              label="Asset"
              placeholder="A coin’s symbol, or USD"
            />
            <TextField control={control} name="amount" label="Amount" inputMode="decimal" />
          </Grid>
          <TextField
            control={control}
            name="reference"
            label="Reference"
            hint="The transaction hash or bank reference."
          />
        </>
      )}
    </FormDialog>
  );
}
