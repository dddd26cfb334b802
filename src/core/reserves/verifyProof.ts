import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import Big from 'big.js';
import type { Schemas } from '@/core/api';

type Snapshot = Schemas['ReserveSnapshot'];
type BalanceProof = Schemas['BalanceProof'];

interface TreeNode {
  hash: string;
  /** Minor units, as decimal digits. */
  total: string;
}

const HASH_PATTERN = /^[0-9a-f]{64}$/;
const SALT_PATTERN = /^[0-9a-f]{32}$/;
const SYMBOL_PATTERN = /^[0-9A-Z]+$/;
/** No sign and no fraction: a negative sibling would hide liabilities. */
const MINOR_UNITS_PATTERN = /^\d+$/;

/**
 * Whether each of the user's balances is counted in the snapshot's totals, and those totals are
 * the ones that the root hash commits to. docs/reserves.md gives the format.
 */
export function verifyProof(snapshot: Snapshot, balances: BalanceProof[], userId: string): boolean {
  return (
    hasValidRoot(snapshot) && balances.every((balance) => isIncluded(snapshot, balance, userId))
  );
}

function hasValidRoot({ takenAt, assets, rootHash }: Snapshot): boolean {
  const symbols = assets.map(({ symbol }) => symbol);
  const lines = assets.map(
    ({ symbol, decimals, hash, liabilities }) =>
      `${symbol}:${decimals}:${hash}:${toMinorUnits(liabilities, decimals)}`,
  );
  return (
    new Set(symbols).size === symbols.length &&
    symbols.every((symbol) => SYMBOL_PATTERN.test(symbol)) &&
    hashText([`sterna-reserves-v1:${takenAt}`, ...lines].join('\n')) === rootHash
  );
}

function isIncluded(snapshot: Snapshot, balance: BalanceProof, userId: string): boolean {
  const asset = snapshot.assets.find(({ symbol }) => symbol === balance.symbol);
  if (!asset || !SALT_PATTERN.test(balance.salt)) return false;

  const amount = toMinorUnits(balance.amount, asset.decimals);
  let node: TreeNode = {
    hash: hashText(`leaf:${balance.salt}:${userId}:${asset.symbol}:${amount}`),
    total: amount,
  };
  for (const step of balance.path) {
    const sibling = { hash: step.hash, total: toMinorUnits(step.total, asset.decimals) };
    if (!HASH_PATTERN.test(sibling.hash) || !MINOR_UNITS_PATTERN.test(sibling.total)) return false;
    node = step.isLeft ? combineNodes(sibling, node) : combineNodes(node, sibling);
  }
  return node.hash === asset.hash && node.total === toMinorUnits(asset.liabilities, asset.decimals);
}

function combineNodes(left: TreeNode, right: TreeNode): TreeNode {
  return {
    hash: hashText(`node:${left.hash}:${left.total}:${right.hash}:${right.total}`),
    total: Big(left.total).plus(right.total).toFixed(),
  };
}

function toMinorUnits(amount: string, decimals: number): string {
  return Big(amount).times(`1e${decimals}`).toFixed();
}

function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
