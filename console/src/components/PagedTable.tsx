import { Box, Flex, Text } from '@radix-ui/themes';
import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedValue } from '@/utils/useDebouncedValue';
import { QueryState } from './QueryState';
import { SearchField } from './SearchField';
import { SecondaryButton } from './SecondaryButton';
import { Table, type TableProps } from './Table';

const PAGE_SIZE = 20;

export interface PageRequest {
  search?: string;
  cursor?: string;
  limit: number;
}

interface PagedTableProps<Row> extends Omit<TableProps<Row>, 'rows'> {
  /** Its first element is the `resource` of the `changed` messages that refresh the table. */
  queryKey: QueryKey;
  fetchPage(request: PageRequest): Promise<{ items: Row[]; nextCursor: string | null }>;
  /** When absent, the table has no search field. */
  searchLabel?: string;
}

/** A table whose pages and search results come from the server. */
export function PagedTable<Row>({ searchLabel, ...props }: PagedTableProps<Row>) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  return (
    <Flex direction="column" gap="3">
      {searchLabel && (
        <Box maxWidth="360px">
          <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
        </Box>
      )}
      <Results {...props} search={search} />
    </Flex>
  );
}

function Results<Row>({
  queryKey,
  fetchPage,
  search,
  emptyMessage,
  ...table
}: PagedTableProps<Row> & { search: string }) {
  // Cursors belong to one search, so another search starts at its first page.
  const [position, setPosition] = useState({ search, cursors: [] as string[] });
  const cursors = position.search === search ? position.cursors : [];
  const request = { search: search || undefined, cursor: cursors.at(-1), limit: PAGE_SIZE };
  const query = useQuery({
    queryKey: [...queryKey, request],
    queryFn: () => fetchPage(request),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryState query={query}>
      {({ items, nextCursor }) => (
        <>
          <Table
            {...table}
            rows={items}
            emptyMessage={search ? `Nothing matches “${search}”.` : emptyMessage}
          />
          {(cursors.length > 0 || nextCursor) && (
            <Flex align="center" justify="end" gap="2">
              <Text size="2" color="gray" mr="2">
                Page {cursors.length + 1}
              </Text>
              <SecondaryButton
                disabled={cursors.length === 0}
                onClick={() => setPosition({ search, cursors: cursors.slice(0, -1) })}
              >
                Previous
              </SecondaryButton>
              <SecondaryButton
                disabled={!nextCursor || query.isPlaceholderData}
                onClick={() =>
                  nextCursor && setPosition({ search, cursors: [...cursors, nextCursor] })
                }
              >
                Next
              </SecondaryButton>
            </Flex>
          )}
        </>
      )}
    </QueryState>
  );
}
