import { Grid } from '@radix-ui/themes';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { FormDialog, ImageField, TextField } from '../../forms';
import { buildFormData, UPLOAD_TIMEOUT_MS } from '../../utils/formData';
import { assetSchema, getFormValues } from './assetForm';
import { NetworkFields } from './NetworkFields';

interface AssetDialogProps {
  trigger: ReactNode;
  /** Absent when listing a new coin. */
  listing?: Schemas['AssetListing'];
}

export function AssetDialog({ trigger, listing }: AssetDialogProps) {
  const symbol = listing?.settings.symbol;
  const isListed = symbol !== undefined;

  function saveAsset({ logo, ...settings }: z.output<typeof assetSchema>) {
    const json = JSON.stringify(settings satisfies Schemas['AssetSettings']);
    const options = { body: buildFormData({ settings: json, logo }), timeoutMs: UPLOAD_TIMEOUT_MS };
    return isListed
      ? api.put('/admin/assets/{symbol}', { ...options, path: { symbol } })
      : api.post('/admin/assets', options);
  }

  return (
    <FormDialog
      trigger={trigger}
      title={isListed ? `Edit ${symbol}` : 'List a coin'}
      description={
        isListed
          ? 'Changing the tick size or lot size cancels every open order in this market.'
          : 'The symbol and decimals can’t be changed later.'
      }
      isWide
      schema={assetSchema}
      defaultValues={getFormValues(listing?.settings)}
      submitLabel={isListed ? 'Save' : 'List coin'}
      onSubmit={saveAsset}
    >
      {(control) => (
        <>
          <Grid columns="3" gap="4">
            <TextField control={control} name="symbol" label="Symbol" disabled={isListed} />
            <TextField control={control} name="name" label="Name" />
            <TextField control={control} name="color" label="Colour" />
            <TextField
              control={control}
              name="decimals"
              label="Decimals"
              hint="0 to 8. Above 92 billion coins of supply, use one fewer for each tenfold."
              inputMode="numeric"
              disabled={isListed}
            />
            <TextField
              control={control}
              name="tickSize"
              label="Tick size"
              hint="The smallest price step."
              suffix="USD"
              inputMode="decimal"
            />
            <TextField
              control={control}
              name="lotSize"
              label="Lot size"
              hint="The smallest quantity step."
              inputMode="decimal"
            />
          </Grid>
          <ImageField
            control={control}
            name="logo"
            label="Logo"
            hint="JPEG or PNG. It is cropped to a square."
            currentUrl={listing?.logoUrl}
          />
          <NetworkFields control={control} />
        </>
      )}
    </FormDialog>
  );
}
