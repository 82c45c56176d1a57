import { useNavigation } from '@react-navigation/native';
import { isPremium } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LinkedSourcesSection } from '../../components/sources/LinkedSourcesSection';
import { APP_VERSION } from '../../config/appVersion';
import { useFormatters } from '../../hooks/useFormatters';
import { useUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme/tokens';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { LegalSection } from './LegalSection';
import { ProfileSection } from './ProfileSection';
import { TrainingSection } from './TrainingSection';

function PremiumSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { formatDate } = useFormatters();
  const description =
    user.premiumUntil === null
      ? t('settings.premium.free')
      : t(`settings.premium.${isPremium(user, new Date()) ? 'active' : 'expired'}`, {
          date: formatDate(user.premiumUntil),
        });
  return (
    <ListGroup title={t('settings.plan')}>
      <ListRow
        icon="star"
        title={t('settings.premium.title')}
        description={description}
        onPress={() => navigation.navigate('Premium')}
      />
    </ListGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} />}
      contentStyle={{ gap: SPACING.xxl }}
    >
      <ProfileSection />
      <TrainingSection />
      <LinkedSourcesSection />
      <PremiumSection />
      <DisplaySection />
      <LegalSection />
      <AccountSection />
      <AppText variant="detail" color="textTertiary" align="center">
        {t('settings.version', { version: APP_VERSION })}
      </AppText>
    </Screen>
  );
}
