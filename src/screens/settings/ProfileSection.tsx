import { MAX_DISPLAY_NAME_LENGTH, SPORTS } from '@tornante/core/users/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPORT_ICONS } from '../../components/activities/sportIcons';
import { ActionSheet } from '../../components/common/ActionSheet';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { PromptDialog } from '../../components/common/PromptDialog';
import { useAction } from '../../hooks/useAction';
import { updatePreferences } from '../../stores/profileActions';
import { useUser } from '../../stores/sessionStore';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [editedField, setEditedField] = useState<'displayName' | 'sport' | null>(null);
  const closeEditor = (): void => setEditedField(null);
  const save = useAction(updatePreferences);

  async function saveName(displayName: string): Promise<void> {
    if (await save.run({ displayName })) closeEditor();
  }

  return (
    <>
      <ListGroup title={t('settings.profile')}>
        <ListRow
          icon="person"
          title={t('settings.name')}
          value={user.displayName}
          onPress={() => setEditedField('displayName')}
        />
        <ListRow
          icon={SPORT_ICONS[user.sport]}
          title={t('account.fields.sport')}
          value={t(`common.sport.${user.sport}`)}
          onPress={() => setEditedField('sport')}
        />
      </ListGroup>
      <PromptDialog
        isVisible={editedField === 'displayName'}
        title={t('settings.changeName')}
        message={t('account.fields.displayNameHint')}
        label={t('account.fields.displayName')}
        initialValue={user.displayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        isLoading={save.isPending}
        onSubmit={saveName}
        onCancel={closeEditor}
      />
      <ActionSheet
        isVisible={editedField === 'sport'}
        title={t('account.fields.sport')}
        onClose={closeEditor}
        actions={SPORTS.map((sport) => ({
          label: t(`common.sport.${sport}`),
          icon: SPORT_ICONS[sport],
          isSelected: sport === user.sport,
          onPress: () => save.run({ sport }),
        }))}
      />
    </>
  );
}
