import type { RangeSummary } from '@tornante/core/analysis/rangeSummary';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { CollapsedRows } from './CollapsedRows';

const COLLAPSED_ROW_COUNT = 10;

export interface IntervalColumn {
  heading: string;
  formatCell: (interval: RangeSummary, index: number) => string;
  /** Per row, a bar behind the cell, from 0 to 1 of its width. A full bar is emphasized. */
  barFractions?: number[];
}

interface IntervalTableProps {
  title: string;
  intervals: RangeSummary[];
  /** The first column names the row. */
  columns: IntervalColumn[];
}

/** Laps or splits. */
export function IntervalTable({ title, intervals, columns }: IntervalTableProps): ReactElement {
  const styles = useStyles();
  const getCellStyle = (columnIndex: number) => {
    if (columnIndex === 0) return styles.firstCell;
    return columns[columnIndex].barFractions ? styles.barCell : styles.cell;
  };

  function renderCell(interval: RangeSummary, rowIndex: number, columnIndex: number): ReactElement {
    const { heading, formatCell, barFractions } = columns[columnIndex];
    const fraction = barFractions?.[rowIndex];
    const isBest = fraction === 1;
    return (
      <View key={heading} style={getCellStyle(columnIndex)}>
        {fraction !== undefined && (
          <View style={[styles.bar, isBest && styles.bestBar, { width: `${fraction * 100}%` }]} />
        )}
        <AppText
          variant="label"
          color={isBest ? 'onPrimary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.figure, fraction !== undefined && styles.barFigure]}
        >
          {formatCell(interval, rowIndex)}
        </AppText>
      </View>
    );
  }

  const rows = intervals.map((interval, rowIndex) => (
    <View
      key={rowIndex}
      accessible
      aria-label={columns
        .map(({ heading, formatCell }) => `${heading} ${formatCell(interval, rowIndex)}`)
        .join(', ')}
      style={[styles.row, styles.bodyRow]}
    >
      {columns.map((_, columnIndex) => renderCell(interval, rowIndex, columnIndex))}
    </View>
  ));
  return (
    <Card padding="compact" title={title}>
      <View>
        <View aria-hidden style={styles.row}>
          {columns.map(({ heading }, columnIndex) => (
            <View key={heading} style={getCellStyle(columnIndex)}>
              <AppText variant="caption" color="textTertiary" numberOfLines={1}>
                {heading}
              </AppText>
            </View>
          ))}
        </View>
        <CollapsedRows rows={rows} previewRows={rows.slice(0, COLLAPSED_ROW_COUNT)} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  bodyRow: { minHeight: 36, borderTopWidth: 1, borderTopColor: colors.divider },
  firstCell: { width: 36 },
  cell: { flex: 1, alignItems: 'flex-end' },
  barCell: { flex: 3 },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.tag,
    backgroundColor: getTint(colors.primary, 0.28),
  },
  bestBar: { backgroundColor: colors.primary },
  figure: { fontVariant: ['tabular-nums'] },
  barFigure: { paddingHorizontal: spacing.sm, paddingVertical: 3, fontWeight: '700' },
}));
