import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useAction } from '../../hooks/useAction';

/** Each phone opens its URL in the store's own app. */
const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function ManageSubscription(): ReactElement {
  const { t } = useTranslation();
  const opening = useAction(() => Linking.openURL(SUBSCRIPTIONS_URL), { worksOffline: true });
  return (
    <ListGroup>
      <ListRow
        icon="card"
        title={t('premium.manage')}
        description={t('premium.manageDescription')}
        onPress={opening.run}
      />
    </ListGroup>
  );
}
