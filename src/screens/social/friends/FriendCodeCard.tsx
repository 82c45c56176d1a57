import { buildFriendInviteLink } from '@tornante/core/appLinks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { useResource } from '../../../hooks/useResource';
import { ownFriendCodeStore } from '../../../stores/friendStore';
import { SPACING } from '../../../theme/tokens';
import { AccessCodeDialog } from '../AccessCodeDialog';
import { AccessCodePanel } from '../AccessCodePanel';

export function FriendCodeCard(): ReactElement {
  const { t } = useTranslation();
  const ownCode = useResource(ownFriendCodeStore);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  return (
    <Card title={t('social.friends.ownCode')} padding="compact" style={styles.card}>
      <AccessCodePanel
        code={ownCode}
        onRetry={ownCode.refresh}
        buildInvitation={(code) =>
          t('social.friends.invitation', { code, link: buildFriendInviteLink(code) })
        }
      />
      <Divider />
      <Button
        size="small"
        variant="text"
        icon="keypad-outline"
        label={t('social.friends.enterCode')}
        onPress={() => setIsEnteringCode(true)}
        style={styles.enterCode}
      />
      <AccessCodeDialog
        isVisible={isEnteringCode}
        title={t('social.friends.enterCode')}
        codeKind="friend"
        onClose={() => setIsEnteringCode(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  enterCode: { marginTop: -SPACING.sm },
});
