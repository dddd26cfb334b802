import { Grid } from '@radix-ui/themes';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { AddButton, SecondaryButton } from '../../components';
import {
  CheckboxField,
  FormDialog,
  percentAsFraction,
  positiveDecimal,
  requiredText,
  TextField,
  toPercentText,
} from '../../forms';

type Product = Schemas['EarnProductReport'];

const termsSchema = z.object({ apr: percentAsFraction, minAmount: positiveDecimal });
const productUpdateSchema = termsSchema.extend({ isOpen: z.boolean() });
const newProductSchema = termsSchema.extend({
  symbol: requiredText,
  termDays: z
    .string()
    .trim()
    .regex(/^\d{0,6}$/, 'Enter a whole number of days.')
    .transform((text) => (text ? Number(text) : undefined)),
});

export function describeTerm({ termDays }: Product): string {
  if (termDays === null) return 'Flexible';
  return termDays === 1 ? '1 day' : `${termDays} days`;
}

export function AddProductDialog() {
  return (
    <FormDialog
      trigger={<AddButton variant="soft">Add product</AddButton>}
      title="Add an Earn product"
      description="It opens in the app at once. The coin and the term can’t be changed later."
      schema={newProductSchema}
      defaultValues={{ symbol: '', termDays: '', apr: '', minAmount: '' }}
      submitLabel="Add"
      onSubmit={(values, { isConfirmed }) =>
        api.post('/admin/earn/products', {
          body: {
            ...values,
            type: values.termDays === undefined ? 'flexible' : 'locked',
            confirmHighRate: isConfirmed,
          },
        })
      }
    >
      {(control) => (
        <Grid columns="2" gap="4">
          <TextField control={control} name="symbol" label="Coin" placeholder="Its symbol" />
          <TextField
            control={control}
            name="termDays"
            label="Locked for"
            placeholder="Empty for flexible"
            suffix="days"
            inputMode="numeric"
          />
          <TextField control={control} name="apr" label="APR" suffix="%" inputMode="decimal" />
          <TextField
            control={control}
            name="minAmount"
            label="Minimum amount"
            inputMode="decimal"
          />
        </Grid>
      )}
    </FormDialog>
  );
}

export function EditProductDialog({ product }: { product: Product }) {
  const { id, symbol, apr, minAmount, isOpen } = product;
  return (
    <FormDialog
      trigger={<SecondaryButton>Edit</SecondaryButton>}
      title={`${symbol} · ${describeTerm(product)}`}
      description="A new rate applies to flexible positions from now on. Locked positions keep the rate they started with."
      schema={productUpdateSchema}
      defaultValues={{ apr: toPercentText(apr), minAmount, isOpen }}
      submitLabel="Save"
      onSubmit={(values, { isConfirmed }) =>
        api.patch('/admin/earn/products/{id}', {
          path: { id },
          body: { ...values, confirmHighRate: isConfirmed },
        })
      }
    >
      {(control) => (
        <>
          <Grid columns="2" gap="4">
            <TextField control={control} name="apr" label="APR" suffix="%" inputMode="decimal" />
            <TextField
              control={control}
              name="minAmount"
              label="Minimum amount"
              suffix={symbol}
              inputMode="decimal"
            />
          </Grid>
          <CheckboxField control={control} name="isOpen" label="Open to new subscriptions" />
        </>
      )}
    </FormDialog>
  );
}
