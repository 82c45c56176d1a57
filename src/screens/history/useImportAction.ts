import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/common/Button';
import { useIsOffline } from '../../stores/networkStore';

/** The next step of an empty history screen. */
export function useImportAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('history.home.importFile'),
    icon: 'folder-open',
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('ImportFiles'),
  };
}
