import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPORT_ICONS } from '../../components/activities/sportIcons';
import { ActionSheet } from '../../components/common/ActionSheet';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { Touchable } from '../../components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { GroupAvatar } from './groups/GroupAvatar';
import type { Scope } from './useScope';

interface ScopePickerProps {
  title: string;
  scope: Scope;
}

/** Renders nothing for a user without groups, who has no choice. */
export function ScopePicker({ title, scope }: ScopePickerProps): ReactElement | null {
  const { groups, selectedGroup, selectGroup } = scope;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = selectedGroup?.name ?? t('social.friends.title');
  if (groups.length === 0) return null;
  return (
    <>
      <Touchable
        aria-label={`${title}: ${name}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {selectedGroup ? (
          <GroupAvatar groupId={selectedGroup.groupId} name={name} size={30} />
        ) : (
          <IconDisc icon="people" size={30} />
        )}
        <AppText variant="heading" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <ActionSheet
        isVisible={isOpen}
        title={t('social.board.scopeTitle')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('social.friends.title'),
            icon: 'people',
            isSelected: !selectedGroup,
            onPress: () => selectGroup(null),
          },
          ...groups.map(({ groupId, name: label, sport }) => ({
            label,
            icon: SPORT_ICONS[sport],
            isSelected: groupId === selectedGroup?.groupId,
            onPress: () => selectGroup(groupId),
          })),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
