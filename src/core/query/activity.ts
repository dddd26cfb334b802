import { useInfiniteQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { cursorPaging, flattenPages } from './paging';

export type ActivityItem = Schemas['ActivityItem'];
export type ActivityCategory = Schemas['ActivityCategory'];

/** RFC 3339 times. `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
  from?: string;
  to?: string;
}

interface ActivityFilter extends TimeRange {
  category?: ActivityCategory;
  symbol?: string;
}

export const activityKeys = { all: ['activity'] as const };

const STATEMENT_TIMEOUT_MS = 60_000;
const BYTE_ORDER_MARK = '\uFEFF';

export function useActivity(filter: ActivityFilter) {
  return useInfiniteQuery({
    queryKey: [...activityKeys.all, filter],
    queryFn: ({ pageParam, signal }) =>
      api.get('/activity', { query: { ...filter, cursor: pageParam }, signal }),
    ...cursorPaging,
    select: flattenPages,
    meta: { persist: filter.symbol === undefined && filter.from === undefined },
  });
}

export async function fetchStatement(query: TimeRange): Promise<string> {
  const csv = await api.get('/activity/statement', { query, timeoutMs: STATEMENT_TIMEOUT_MS });
  // Text decoding can strip the byte order mark, without which Excel does not assume UTF-8.
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}
