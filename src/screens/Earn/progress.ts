import type { EarnPosition } from '@/core/query/earn';

export const DAY_MS = 24 * 60 * 60 * 1000;

type PositionTimes = Pick<
  EarnPosition,
  'startAt' | 'maturesAt' | 'nextInterestAt' | 'redeemingUntil'
>;

/**
 * From 0 to 1: how far a locked position is through its term, or a flexible one through the day
 * before its next interest or, once redeemed, before its coins arrive.
 */
export function getProgress(position: PositionTimes, nowMs: number): number {
  const end = position.maturesAt ?? position.nextInterestAt ?? position.redeemingUntil;
  if (end === null) return 1;
  const endMs = Date.parse(end);
  const startMs = position.maturesAt ? Date.parse(position.startAt) : endMs - DAY_MS;
  return Math.min(Math.max((nowMs - startMs) / (endMs - startMs), 0), 1);
}
