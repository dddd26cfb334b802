import type { Schemas } from '@/core/api';

export function createUser(changes: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: '1',
    email: 'user@sterna.test',
    emailConfirmed: true,
    emailNotifications: true,
    country: 'DE',
    usDeclared: false,
    role: 'user',
    status: 'active',
    kycStatus: 'approved',
    twoFactorEnabled: false,
    cardEnabled: true,
    uiMode: 'lite',
    fiat: 'USD',
    language: 'en',
    feeSchedule: { tier: 'standard', makerRate: '0.0005', takerRate: '0.0005', cardRate: '0.01' },
    createdAt: '2024-01-01T00:00:00Z',
    ...changes,
  };
}

export function createAsset(symbol: string): Schemas['Asset'] {
  return {
    symbol,
    name: symbol,
    decimals: 8,
    tickSize: '0.01',
    lotSize: '0.0001',
    color: '#F7931A',
    rank: 1,
    logoUrl: null,
    listedAt: '2024-01-01T00:00:00Z',
    tradable: true,
    networks: [],
    minWithdraw: '0',
    withdrawFee: '0',
  };
}

export function createBalance(symbol: string, available: string): Schemas['Balance'] {
  return { symbol, available, locked: '0', earning: '0', averageCost: null };
}
