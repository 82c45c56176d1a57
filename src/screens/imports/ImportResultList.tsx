import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/common/Chip';
import { LIST_CONTENT_STYLE } from '../../components/common/Screen';
import { importStore } from '../../stores/importStore';
import { SPACING } from '../../theme/tokens';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportResultRow } from './ImportResultRow';

/** Fewer results fit on the screen, and need no filter. */
const MIN_FILTERED_RESULT_COUNT = 6;

/** The progress, and below it a row per result, newest first. */
export function ImportResultList(): ReactElement {
  const { t } = useTranslation();
  const results = importStore((state) => state.results);
  const [isFilterSelected, setIsFilterSelected] = useState(false);
  const rows = useMemo(
    () => results.map((result, index) => ({ key: String(index), result })).reverse(),
    [results],
  );
  const failedRows = useMemo(() => rows.filter(({ result }) => 'error' in result), [rows]);
  const hasFilter = rows.length >= MIN_FILTERED_RESULT_COUNT && failedRows.length > 0;
  return (
    <FlatList
      data={hasFilter && isFilterSelected ? failedRows : rows}
      renderItem={({ item }) => <ImportResultRow result={item.result} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ImportProgressCard />
          {hasFilter && (
            <View style={styles.filter}>
              <Chip
                label={t('imports.filter.all')}
                isSelected={!isFilterSelected}
                onPress={() => setIsFilterSelected(false)}
              />
              <Chip
                label={t('imports.filter.failed')}
                isSelected={isFilterSelected}
                onPress={() => setIsFilterSelected(true)}
              />
            </View>
          )}
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.sm },
  header: { gap: SPACING.lg, marginBottom: SPACING.sm },
  filter: { flexDirection: 'row', gap: SPACING.sm },
});
