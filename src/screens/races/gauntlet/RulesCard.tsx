import { MAX_HIDDEN_DISTANCE_M } from '@tornante/core/privacy/privacyZones';
import {
  UPLOAD_GRACE_HOURS,
  type Gauntlet,
  type GauntletKey,
  type GauntletStatus,
} from '@tornante/core/races/gauntlet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconDisc } from '../../../components/common/IconDisc';
import { useFormatters } from '../../../hooks/useFormatters';
import { useResource } from '../../../hooks/useResource';
import { getWordingContext } from '../../../i18n/sportWording';
import { gauntletAttemptsStore } from '../../../stores/gauntletStore';
import { SPACING } from '../../../theme/tokens';
import { AttemptList } from './AttemptList';

interface RulesCardProps {
  gauntlet: Gauntlet;
  status: GauntletStatus;
}

/** The rules, and a sheet with the viewer's attempts. */
export function RulesCard({ gauntlet, status }: RulesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const key: GauntletKey = { groupId: gauntlet.groupId, gauntletId: gauntlet.id };
  const attempts = useResource(gauntletAttemptsStore, isSheetVisible ? key : null);
  const context = getWordingContext(gauntlet.sport);
  const distance = formatLength(MAX_HIDDEN_DISTANCE_M).text;
  const rules = [
    { icon: 'stopwatch', text: t('races.gauntlet.rules.segment', { context }) },
    { icon: 'cloud-upload', text: t('races.gauntlet.rules.upload', { hours: UPLOAD_GRACE_HOURS }) },
    { icon: 'eye-off', text: t('races.gauntlet.rules.privacy', { distance }) },
  ] as const;
  return (
    <Card padding="compact" title={t('races.gauntlet.rulesTitle')}>
      {rules.map(({ icon, text }) => (
        <View key={icon} style={styles.rule}>
          <IconDisc icon={icon} size={32} />
          <AppText variant="detail" color="textSecondary" style={styles.ruleText}>
            {text}
          </AppText>
        </View>
      ))}
      {status !== 'upcoming' && (
        <Button
          label={t('races.gauntlet.checkAttempts', { context })}
          variant="secondary"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('races.gauntlet.attemptsTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <AttemptList attempts={attempts} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  ruleText: { flex: 1 },
});
