import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';

interface CollapsedRowsProps {
  rows: ReactElement[];
  /** Those of `rows` that show at first. */
  previewRows: ReactElement[];
}

/** A few rows, and a button that shows them all. */
export function CollapsedRows({ rows, previewRows }: CollapsedRowsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button would take the space of a single hidden row.
  if (isExpanded || rows.length <= previewRows.length + 1) return <>{rows}</>;
  return (
    <>
      {previewRows}
      <Button
        variant="text"
        size="small"
        label={t('activities.detail.showAll', { count: rows.length })}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
