import type { FriendTarget } from '@tornante/core/social/socialCallables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { useAction } from '../../../hooks/useAction';
import { acceptFriendship, removeFriendship, requestFriendship } from '../../../stores/friendStore';
import { SPACING } from '../../../theme/tokens';
import { RemoveFriendDialog } from './RemoveFriendDialog';
import { useFriendRelation } from './useFriendRelation';

interface FriendActionProps {
  uid: string;
  name: string;
  /** What entitles the user to send a request: a code, or by default a common group. */
  target?: FriendTarget;
  size?: 'small' | 'medium';
}

/** The next step in the friendship with `uid`: request, withdraw, answer or remove. */
export function FriendAction({
  uid,
  name,
  target = { friendUid: uid },
  size = 'medium',
}: FriendActionProps): ReactElement {
  const { t } = useTranslation();
  const relation = useFriendRelation(uid);
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useAction(() => requestFriendship(target), {
    successMessage: t('social.friends.requestSent', { name }),
  });
  const accept = useAction(() => acceptFriendship(uid), {
    successMessage: t('social.friends.accepted', { name }),
  });
  const dismiss = useAction(() => removeFriendship(uid));

  switch (relation) {
    case 'friends':
      return (
        <>
          <Button
            size={size}
            variant="outline"
            icon="checkmark"
            label={t('social.friends.areFriends')}
            accessibilityLabel={t('social.friends.removeNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
          <RemoveFriendDialog
            friend={isConfirming ? { friendId: uid, friendName: name } : null}
            onClose={() => setIsConfirming(false)}
          />
        </>
      );
    case 'requestSent':
      return (
        <Button
          size={size}
          variant="secondary"
          label={t('social.friends.withdraw')}
          accessibilityLabel={t('social.friends.withdrawNamed', { name })}
          isLoading={dismiss.isPending}
          onPress={() => void dismiss.run()}
        />
      );
    case 'requestReceived':
      return (
        <View style={styles.answers}>
          <Button
            size={size}
            variant="secondary"
            label={t('social.friends.decline')}
            accessibilityLabel={t('social.friends.declineNamed', { name })}
            isLoading={dismiss.isPending}
            onPress={() => void dismiss.run()}
            style={styles.answer}
          />
          <Button
            size={size}
            label={t('social.friends.accept')}
            accessibilityLabel={t('social.friends.acceptNamed', { name })}
            isLoading={accept.isPending}
            onPress={() => void accept.run()}
            style={styles.answer}
          />
        </View>
      );
    default:
      return (
        <Button
          size={size}
          icon="person-add"
          label={t('social.friends.request')}
          isDisabled={relation === null}
          isLoading={request.isPending}
          onPress={() => void request.run()}
        />
      );
  }
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: SPACING.sm },
  answer: { flex: 1 },
});
