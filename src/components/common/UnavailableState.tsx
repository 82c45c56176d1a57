import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface UnavailableStateProps {
  icon: IconName;
  title: string;
  description?: string;
}

/** For content that is gone or refused, where a retry cannot help. Its action closes the screen. */
export function UnavailableState(props: UnavailableStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      tone="neutral"
      action={{ label: t('common.close'), variant: 'secondary', onPress: navigation.goBack }}
      {...props}
    />
  );
}
