export * from './describeMoneyError';
export * from './useAmountFormatter';
export * from './useBalanceMask';
export * from './useDisplayFiat';
export * from './useFundingSource';
export * from './useMoneyActions';
export * from './useVisiblePrices';
export * from './valuation';
