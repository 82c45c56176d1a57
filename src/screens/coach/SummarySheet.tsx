import type { SummarySection } from '@tornante/core/coach/coachMessage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ListGroup } from '../../components/common/ListGroup';
import { SPACING } from '../../theme/tokens';

interface SummarySheetProps {
  /** Null hides the sheet. */
  summary: SummarySection[] | null;
  onClose: () => void;
}

/** Emphasizes the label of a line of the form "label: figures". */
function SummaryLine({ line }: { line: string }): ReactElement {
  const labelLength = line.indexOf(': ') + 1;
  return (
    <AppText selectable variant="detail" color="textSecondary" style={styles.line}>
      <AppText variant="label">{line.slice(0, labelLength)}</AppText>
      {line.slice(labelLength)}
    </AppText>
  );
}

/** The attached summary, word for word. */
export function SummarySheet({ summary, onClose }: SummarySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={summary !== null} title={t('coach.attached.title')} onClose={onClose}>
      <AppText variant="detail" color="textSecondary">
        {t('coach.attached.description')}
      </AppText>
      {summary?.map(({ title, lines }) => (
        <ListGroup key={title} title={title}>
          {lines.map((line, index) => (
            <SummaryLine key={index} line={line} />
          ))}
        </ListGroup>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
