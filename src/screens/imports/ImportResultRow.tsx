import { useNavigation } from '@react-navigation/native';
import type { ImportedActivity } from '@tornante/core/history/activityCallables';
import { getLocalDate } from '@tornante/core/time/localDate';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getActivityTitle } from '../../components/activities/activityTitle';
import { SPORT_ICONS } from '../../components/activities/sportIcons';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { ListRow } from '../../components/common/ListRow';
import { Tag } from '../../components/common/Tag';
import { Touchable } from '../../components/common/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { ImportResult } from '../../stores/importStore';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DISC_SIZE = 40;
const NO_BREAK_SPACE = '\u00A0';

function ActivityResultRow({
  fileName,
  activity,
}: {
  fileName: string;
  activity: ImportedActivity;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatDuration } = useFormatters();
  const { activityId, outcome, sport, startAt, utcOffsetMin, distanceM, movingSec } = activity;
  const facts = [
    formatDate(getLocalDate(new Date(startAt), utcOffsetMin)),
    ...(distanceM > 0 ? [formatDistance(distanceM).text] : []),
    formatDuration(movingSec),
  ];
  const title = getActivityTitle(activity);
  const outcomeLabel = t(`imports.outcome.${outcome}`);
  const tone = outcome === 'duplicate' ? 'neutral' : 'success';
  return (
    <Touchable
      role="button"
      aria-label={title}
      accessibilityHint={[outcomeLabel, ...facts, fileName].join(', ')}
      onPress={() => navigation.navigate('ActivityDetail', { activityId })}
      style={styles.row}
    >
      <IconDisc icon={SPORT_ICONS[sport]} size={DISC_SIZE} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {facts.map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}
        </AppText>
        <View style={styles.outcome}>
          <Tag label={outcomeLabel} tone={tone} />
          <AppText
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}
          >
            {fileName}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textTertiary} />
    </Touchable>
  );
}

export const ImportResultRow = memo(function ImportResultRow({
  result,
}: {
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding="none">
      {'error' in result ? (
        <ListRow
          title={result.fileName}
          description={result.isSkipped ? t('imports.skipped') : getErrorMessage(result.error)}
          leading={<IconDisc icon="alert" size={DISC_SIZE} tone="error" />}
        />
      ) : (
        <ActivityResultRow {...result} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  fileName: { flex: 1 },
});
