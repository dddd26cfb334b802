import { createHash } from 'node:crypto';
import type { Schemas } from '@/core/api';
import { verifyProof } from './verifyProof';

const USER_ID = '7';
const SALT = 'ab'.repeat(16);
const SIBLING_HASH = 'cd'.repeat(32);
const TAKEN_AT = '2027-01-15T00:00:00.000Z';

const hashText = (text: string) => createHash('sha256').update(text).digest('hex');

/** A correctly hashed tree of the user's 5 SLP and one sibling. SLP has no decimals. */
function buildProof(siblingTotal = 3) {
  const leafHash = hashText(`leaf:${SALT}:${USER_ID}:SLP:5`);
  const hash = hashText(`node:${SIBLING_HASH}:${siblingTotal}:${leafHash}:5`);
  const liabilities = String(5 + siblingTotal);
  const snapshot = {
    takenAt: TAKEN_AT,
    rootHash: hashText(`sterna-reserves-v1:${TAKEN_AT}\nSLP:0:${hash}:${liabilities}`),
    assets: [{ symbol: 'SLP', decimals: 0, hash, liabilities }],
  } as Schemas['ReserveSnapshot'];
  const path = [{ hash: SIBLING_HASH, total: String(siblingTotal), isLeft: true }];
  return { snapshot, balance: { symbol: 'SLP', amount: '5', salt: SALT, path } };
}

it('accepts a proof that leads to the root', () => {
  const { snapshot, balance } = buildProof();
  expect(verifyProof(snapshot, [balance], USER_ID)).toBe(true);
});

it('refuses a changed amount', () => {
  const { snapshot, balance } = buildProof();
  expect(verifyProof(snapshot, [{ ...balance, amount: '6' }], USER_ID)).toBe(false);
});

it('refuses the leaf of another user', () => {
  const { snapshot, balance } = buildProof();
  expect(verifyProof(snapshot, [balance], '8')).toBe(false);
});

it('refuses a negative sibling, although its hashes are correct', () => {
  const { snapshot, balance } = buildProof(-3);
  expect(verifyProof(snapshot, [balance], USER_ID)).toBe(false);
});

it('refuses totals that the root hash does not commit to', () => {
  const { snapshot } = buildProof();
  const assets = snapshot.assets.map((asset) => ({ ...asset, liabilities: '1' }));
  expect(verifyProof({ ...snapshot, assets }, [], USER_ID)).toBe(false);
});
