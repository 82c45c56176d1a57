import { hasErrorCode } from '@tornante/core/api/AppError';
import type { AccessCodeKind } from '@tornante/core/social/accessCode';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton, SkeletonCircle, SkeletonLine } from '../../components/common/Skeleton';
import type { ResourceView } from '../../hooks/useResource';
import { getErrorMessage } from '../../i18n/errorMessage';
import { SPACING } from '../../theme/tokens';
import { AccessCodeDialog } from './AccessCodeDialog';

export const INVITATION_AVATAR_SIZE = 96;

interface Invitation {
  avatar: ReactNode;
  name: string;
  facts?: string;
  /** What accepting shares. */
  description: string;
  action: ReactNode;
}

interface InvitationScreenProps<Preview> {
  title: string;
  preview: ResourceView<Preview>;
  describeInvitation: (preview: Preview) => Invitation;
  codeKind: AccessCodeKind;
}

/** Where a friend or invite code leads. Opening a link shares nothing until the user confirms. */
export function InvitationScreen<Preview>({
  title,
  preview,
  describeInvitation,
  codeKind,
}: InvitationScreenProps<Preview>): ReactElement {
  const invitation = preview.status === 'ready' ? describeInvitation(preview.data) : null;
  return (
    <Screen header={<ScreenHeader title={title} />} bottomBar={invitation?.action}>
      {preview.status === 'loading' && (
        <Skeleton style={styles.invitation}>
          <SkeletonCircle size={INVITATION_AVATAR_SIZE} />
          <SkeletonLine width="50%" />
          <SkeletonLine width="80%" />
        </Skeleton>
      )}
      {preview.status === 'error' && (
        <CodeError error={preview.error} onRetry={preview.refresh} codeKind={codeKind} />
      )}
      {invitation && (
        <View style={styles.invitation}>
          {invitation.avatar}
          <View style={styles.titles}>
            <AppText role="heading" variant="title" align="center">
              {invitation.name}
            </AppText>
            {invitation.facts !== undefined && (
              <AppText variant="label" color="textSecondary" align="center">
                {invitation.facts}
              </AppText>
            )}
          </View>
          <AppText color="textSecondary" align="center" style={styles.description}>
            {invitation.description}
          </AppText>
        </View>
      )}
    </Screen>
  );
}

interface CodeErrorProps {
  error: unknown;
  onRetry: () => void;
  codeKind: AccessCodeKind;
}

function CodeError({ error, onRetry, codeKind }: CodeErrorProps): ReactElement {
  const { t } = useTranslation();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const isMalformed = hasErrorCode(error, 'invalidRequest');
  const isRefused = hasErrorCode(error, 'friendCodeUnknown', 'ownFriendCode', 'inviteCodeUnknown');
  if (!isMalformed && !isRefused) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <>
      <EmptyState
        icon="key-outline"
        tone="neutral"
        title={t('social.code.refusedTitle')}
        description={isMalformed ? t('social.code.malformed') : getErrorMessage(error)}
        action={{ label: t('social.code.enterAnother'), onPress: () => setIsEnteringCode(true) }}
      />
      <AccessCodeDialog
        isVisible={isEnteringCode}
        title={t('social.code.enterAnother')}
        codeKind={codeKind}
        onClose={() => setIsEnteringCode(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  titles: { gap: SPACING.xs },
  description: { maxWidth: 320 },
});
