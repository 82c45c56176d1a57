import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Divider } from './Divider';
import { StatBlock, type Stat } from './StatBlock';

interface StatGridProps {
  stats: Stat[];
  columnCount?: number;
  size?: 'small' | 'medium' | 'large';
}

/** Rows of equal, divided columns. A shorter last row spreads over the full width. */
export function StatGrid({ stats, columnCount = 3, size }: StatGridProps): ReactElement {
  const styles = useStyles();
  const rows = Array.from({ length: Math.ceil(stats.length / columnCount) }, (_, rowIndex) =>
    stats.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row[0].label}>
          {rowIndex > 0 && <Divider />}
          <View style={styles.row}>
            {row.map((stat, columnIndex) => (
              <Fragment key={stat.label}>
                {columnIndex > 0 && <View style={styles.columnDivider} />}
                <StatBlock {...stat} size={size} style={styles.cell} />
              </Fragment>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
  columnDivider: { width: 1, height: 28, alignSelf: 'center', backgroundColor: colors.border },
}));
