import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import type { IconName } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import type { LabeledAction } from '../../../components/common/TextLink';
import { Touchable } from '../../../components/common/Touchable';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface GroupShortcutsProps {
  groupId: string;
  onInvite: () => void;
}

export function GroupShortcuts({ groupId, onInvite }: GroupShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Shortcut
        icon="person-add"
        fillColor={colors.primary}
        label={t('social.group.invite')}
        onPress={onInvite}
      />
      <Shortcut
        icon="people"
        label={t('social.members.title')}
        onPress={() => navigation.navigate('GroupMembers', { groupId })}
      />
      <Shortcut
        icon="map"
        label={t('territories.title')}
        onPress={() => navigation.navigate('Territories', { groupId })}
      />
      <Shortcut
        icon="images"
        label={t('social.sections.stories')}
        onPress={() => navigation.navigate('GroupStories', { groupId })}
      />
    </View>
  );
}

interface ShortcutProps extends LabeledAction {
  icon: IconName;
  fillColor?: string;
}

function Shortcut({ label, onPress, ...discProps }: ShortcutProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <IconDisc size={48} {...discProps} />
      <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: SPACING.sm, marginHorizontal: -SPACING.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
});
