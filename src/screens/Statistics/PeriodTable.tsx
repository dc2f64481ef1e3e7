import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Reading } from '../../../domain/reading';
import {
  calculatePeriodRows,
  type Period,
  type PeriodRow,
} from '../../../domain/statistics';
import { PeriodTableHeader } from './PeriodTableHeader';
import { PeriodTableRow } from './PeriodTableRow';
import { MIN_FULL_TABLE_WIDTH } from './tableStyles';

type TableItem =
  | { type: 'header'; year: number }
  | { type: 'row'; row: PeriodRow; isLastOfYear: boolean };

function getEndYear(row: PeriodRow): number {
  return new Date(row.periodEnd).getUTCFullYear();
}

/** Lists `rows` newest first, under one header per year. */
function createTableItems(rows: readonly PeriodRow[]): TableItem[] {
  const reversedRows = [...rows].reverse();
  const years = [...new Set(reversedRows.map(getEndYear))];
  return years.flatMap((year): TableItem[] => {
    const yearRows = reversedRows.filter(row => getEndYear(row) === year);
    const rowItems = yearRows.map((row, index): TableItem => ({
      type: 'row',
      row,
      isLastOfYear: index === yearRows.length - 1,
    }));
    return [{ type: 'header', year }, ...rowItems];
  });
}

function getItemKey(item: TableItem): string {
  return item.type === 'header' ? String(item.year) : item.row.periodStart;
}

interface PeriodTableProps {
  readings: Reading[];
  period: Period;
  /** Scrolls with the table, above it. */
  header: ReactElement;
}

export function PeriodTable({
  readings,
  period,
  header,
}: PeriodTableProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_TABLE_WIDTH;
  const items = useMemo(
    () => createTableItems(calculatePeriodRows(readings, period)),
    [readings, period],
  );
  const headerIndices = useMemo(
    () => items.flatMap((item, index) => (item.type === 'header' ? index : [])),
    [items],
  );

  return (
    <FlashList
      data={items}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <PeriodTableHeader year={item.year} isCompact={isCompact} />
        ) : (
          <PeriodTableRow
            row={item.row}
            period={period}
            isCompact={isCompact}
            isLastOfYear={item.isLastOfYear}
          />
        )
      }
      keyExtractor={getItemKey}
      getItemType={item => item.type}
      stickyHeaderIndices={headerIndices}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
    />
  );
}
