import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPORT_ICONS } from '../../components/activities/sportIcons';
import { IconDisc } from '../../components/common/IconDisc';
import { GroupAvatar } from './groups/GroupAvatar';
import { TitlePicker } from './TitlePicker';
import type { Scope } from './useScope';

const AVATAR_SIZE = 30;

interface ScopePickerProps {
  label: string;
  scope: Scope;
}

/** Renders nothing for a user without groups, who has no choice. */
export function ScopePicker({ label, scope }: ScopePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { groups, selectedGroup, selectGroup } = scope;
  if (groups.length === 0) return null;
  return (
    <TitlePicker
      label={label}
      value={selectedGroup?.name ?? t('social.friends.title')}
      leading={
        selectedGroup ? (
          <GroupAvatar
            groupId={selectedGroup.groupId}
            name={selectedGroup.name}
            size={AVATAR_SIZE}
          />
        ) : (
          <IconDisc icon="people" size={AVATAR_SIZE} />
        )
      }
      choices={[
        {
          label: t('social.friends.title'),
          icon: 'people',
          isSelected: !selectedGroup,
          onPress: () => selectGroup(null),
        },
        ...groups.map(({ groupId, name, sport }) => ({
          label: name,
          icon: SPORT_ICONS[sport],
          isSelected: groupId === selectedGroup?.groupId,
          onPress: () => selectGroup(groupId),
        })),
      ]}
    />
  );
}
