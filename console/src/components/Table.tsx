import { Link, Table as RadixTable, Text, VisuallyHidden } from '@radix-ui/themes';
import type { ReactNode } from 'react';
import { Link as RouterLink } from 'react-router';
import styles from './components.module.css';
import { EmptyState } from './EmptyState';

export interface Column<Row> {
  header: string;
  /** `figure` and `actions` are aligned right, and `actions` has a header only for screen readers. */
  kind?: 'figure' | 'actions';
  render(row: Row): ReactNode;
}

export interface TableProps<Row> {
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey(row: Row): string;
  emptyMessage: string;
}

export function Table<Row>({ columns, rows, getRowKey, emptyMessage }: TableProps<Row>) {
  if (rows.length === 0) {
    return (
      <div className={styles.panel}>
        <EmptyState message={emptyMessage} />
      </div>
    );
  }
  return (
    <RadixTable.Root className={`${styles.panel} ${styles.table}`}>
      <RadixTable.Header>
        <RadixTable.Row>
          {columns.map(({ header, kind }) => (
            <RadixTable.ColumnHeaderCell key={header} justify={kind && 'end'}>
              {kind === 'actions' ? <VisuallyHidden>{header}</VisuallyHidden> : header}
            </RadixTable.ColumnHeaderCell>
          ))}
        </RadixTable.Row>
      </RadixTable.Header>
      <RadixTable.Body>
        {rows.map((row) => (
          <RadixTable.Row key={getRowKey(row)}>
            {columns.map(({ header, kind, render }) => (
              <RadixTable.Cell
                key={header}
                justify={kind && 'end'}
                className={kind && styles.figure}
              >
                {render(row)}
              </RadixTable.Cell>
            ))}
          </RadixTable.Row>
        ))}
      </RadixTable.Body>
    </RadixTable.Root>
  );
}

export function RowLink({ to, children }: { to: string; children: ReactNode }) {
  return (
    <Link
      asChild
      weight="bold"
      color="gray"
      highContrast
      underline="hover"
      className={styles.wrapping}
    >
      <RouterLink to={to}>{children}</RouterLink>
    </Link>
  );
}

export function TwoLines({ title, subtitle }: { title: ReactNode; subtitle: ReactNode }) {
  return (
    <div>
      <Text as="div" size="2" weight="bold">
        {title}
      </Text>
      <Text as="div" size="1" color="gray" mt="1" className={styles.wrapping}>
        {subtitle}
      </Text>
    </div>
  );
}
