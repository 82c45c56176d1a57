import { useNavigation } from '@react-navigation/native';
import type { Thresholds } from '@tornante/core/users/user';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { updateThresholds, type ThresholdScope } from '../../stores/profileActions';

const SCOPES: ThresholdScope[] = ['fromToday', 'allHistory'];

interface ThresholdEditorProps {
  title: string;
  hasChanges: boolean;
  /** The stored values of the form's fields, which "All history" applies if none was changed. */
  storedValues: Partial<Thresholds>;
  /** Validates the form and, if it is valid, passes the changed values to `saveChanges`. */
  onSubmit: (saveChanges: (changes: Partial<Thresholds>) => void) => void;
  children: ReactNode;
}

/** The frame of a form whose values have effective dates: their scope, saving and leaving. */
export function ThresholdEditor({
  title,
  hasChanges,
  storedValues,
  onSubmit,
  children,
}: ThresholdEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<ThresholdScope>('fromToday');
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(
    async (changes: Partial<Thresholds>) => {
      await updateThresholds(hasChanges ? changes : storedValues, scope);
      setIsSaved(true);
    },
    { successMessage: t('settings.saved') },
  );
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      bottomBar={
        <Button
          size="large"
          label={t('common.save')}
          isDisabled={!hasChanges && scope === 'fromToday'}
          isLoading={save.isPending}
          onPress={() => onSubmit(save.run)}
        />
      }
    >
      {children}
      <ListGroup title={t('settings.scope.title')} footer={t('settings.scope.footer')}>
        {SCOPES.map((option) => (
          <ListRow
            key={option}
            title={t(`settings.scope.${option}`)}
            description={t(`settings.scope.${option}Description`)}
            isSelected={scope === option}
            onPress={() => setScope(option)}
          />
        ))}
      </ListGroup>
      <DiscardGuard hasChanges={hasChanges && !isSaved} title={t('settings.discardTitle')} />
    </Screen>
  );
}
