import Big from 'big.js';

/** The seller's fee and proceeds, as the server computes them: the fee rounds down to `decimals`. */
export function splitSalePrice(price: string, feeRate: string, decimals: number) {
  const fee = Big(price).times(feeRate).round(decimals, Big.roundDown);
  return { fee: fee.toFixed(), proceeds: Big(price).minus(fee).toFixed() };
}
