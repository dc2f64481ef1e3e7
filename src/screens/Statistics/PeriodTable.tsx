import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SectionList, useWindowDimensions } from 'react-native';
import type { Reading } from '../../../domain/reading';
import {
  calculatePeriodRows,
  type Period,
  type PeriodRow,
} from '../../../domain/statistics';
import { PeriodTableHeader } from './PeriodTableHeader';
import { PeriodTableRow } from './PeriodTableRow';
import { MIN_FULL_TABLE_WIDTH_DP } from './tableStyles';

interface YearSection {
  year: number;
  data: PeriodRow[];
}

function getEndYear(row: PeriodRow): number {
  return new Date(row.periodEnd).getUTCFullYear();
}

function groupRowsByYear(rows: readonly PeriodRow[]): YearSection[] {
  return [...new Set(rows.map(getEndYear))].map(year => ({
    year,
    data: rows.filter(row => getEndYear(row) === year),
  }));
}

interface PeriodTableProps {
  readings: Reading[];
  period: Period;
  /** Scrolls with the table, above it. */
  header: ReactElement;
}

/** Lists the periods newest first, under one sticky header per year. */
export function PeriodTable({
  readings,
  period,
  header,
}: PeriodTableProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_TABLE_WIDTH_DP;
  const sections = useMemo(
    () => groupRowsByYear(calculatePeriodRows(readings, period).reverse()),
    [readings, period],
  );

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <PeriodTableHeader year={section.year} isCompact={isCompact} />
      )}
      renderItem={({ item, index, section }) => (
        <PeriodTableRow
          row={item}
          period={period}
          isCompact={isCompact}
          isLastOfYear={index === section.data.length - 1}
        />
      )}
      keyExtractor={row => row.periodStart}
      stickySectionHeadersEnabled
      ListHeaderComponent={header}
    />
  );
}
