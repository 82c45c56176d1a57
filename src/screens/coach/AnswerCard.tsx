import type { CoachMessage, SummarySection } from '@tornante/core/coach/coachMessage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { Touchable } from '../../components/common/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AnswerMarkdown } from './AnswerMarkdown';

interface AnswerCardProps {
  message: CoachMessage;
  onOpenSummary: (summary: SummarySection[]) => void;
}

export function CoachByline({ detail }: { detail: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.byline}>
      <IconDisc icon="sparkles" size={28} />
      <AppText variant="rowTitle">{t('coach.title')}</AppText>
      <AppText variant="detail" color="textTertiary" align="right" style={styles.fill}>
        {detail}
      </AppText>
    </View>
  );
}

export function AnswerCard({ message, onOpenSummary }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  return (
    <Card padding="none">
      <View style={styles.body}>
        <CoachByline detail={formatDateTime(message.createdAt)} />
        <AnswerMarkdown text={message.text} />
        {message.isTruncated && (
          <AppText variant="detail" color="warning">
            {t('coach.truncated')}
          </AppText>
        )}
      </View>
      <Divider />
      <Touchable onPress={() => onOpenSummary(message.attachedSummary ?? [])} style={styles.link}>
        <Icon name="document-text-outline" size={16} color={colors.textSecondary} />
        <AppText variant="label" color="textSecondary" style={styles.fill}>
          {t('coach.attached.open')}
        </AppText>
        <Icon name="chevron-forward" size={16} color={colors.textTertiary} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg, gap: SPACING.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
