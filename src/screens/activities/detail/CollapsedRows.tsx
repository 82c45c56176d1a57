import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';

interface CollapsedRowsProps {
  rows: ReactElement[];
  collapsedCount: number;
}

/** The first `collapsedCount` rows, and a button that shows the rest. */
export function CollapsedRows({ rows, collapsedCount }: CollapsedRowsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button would take the space of a single hidden row.
  if (isExpanded || rows.length <= collapsedCount + 1) return <>{rows}</>;
  return (
    <>
      {rows.slice(0, collapsedCount)}
      <Button
        variant="text"
        size="small"
        label={t('activities.detail.showAll', { count: rows.length })}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
