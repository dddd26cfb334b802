import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';
import type { Schemas } from '@/core/api';
import { palettes } from '@/theme/tokens';
import { nonNegativeDecimal, positiveDecimal, requiredText, wholeNumber } from '../../forms';

const networkSchema = z.object({
  network: z.string().min(1, 'Choose a network.'),
  contract: z
    .string()
    .trim()
    .transform((text) => text || null),
  chainDecimals: wholeNumber,
  minWithdraw: positiveDecimal,
  withdrawFee: nonNegativeDecimal,
});

export const assetSchema = z.object({
  symbol: requiredText,
  name: requiredText,
  color: requiredText,
  decimals: wholeNumber,
  tickSize: positiveDecimal,
  lotSize: positiveDecimal,
  logo: z.instanceof(File).nullable(),
  networks: z.array(networkSchema),
});

export type AssetFormValues = z.input<typeof assetSchema>;
export type AssetFormControl = Control<AssetFormValues, unknown, FieldValues>;

export const EMPTY_NETWORK = {
  network: '',
  contract: '',
  chainDecimals: '',
  minWithdraw: '',
  withdrawFee: '',
};

export function getFormValues(settings: Schemas['AssetSettings'] | undefined): AssetFormValues {
  if (!settings) {
    const color = palettes.dark.brand;
    return {
      symbol: '',
      name: '',
      color,
      decimals: '',
      tickSize: '',
      lotSize: '',
      logo: null,
      networks: [],
    };
  }
  return {
    ...settings,
    decimals: String(settings.decimals),
    logo: null,
    networks: settings.networks.map((entry) => ({
      ...entry,
      contract: entry.contract ?? '',
      chainDecimals: String(entry.chainDecimals),
    })),
  };
}
