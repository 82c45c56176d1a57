import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** In place of `icon`, such as an avatar. */
  leading?: ReactNode;
  /** The current value, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
  /** Shows a switch. Not for a row with `onPress`. */
  toggle?: { isOn: boolean; onChange: (isOn: boolean) => void };
  /** Makes the row one of a set of choices, with a check mark when true. */
  isSelected?: boolean;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  toggle,
  isSelected,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isChoice = isSelected !== undefined;

  function renderAccessory(): ReactNode {
    if (trailing !== undefined) return trailing;
    if (toggle) {
      return (
        <Switch
          aria-label={title}
          value={toggle.isOn}
          onValueChange={toggle.onChange}
          disabled={isDisabled}
        />
      );
    }
    if (isChoice) {
      return isSelected ? (
        <Icon name="checkmark-circle" size={22} color={colors.primaryText} />
      ) : (
        <Icon name="ellipse-outline" size={22} color={colors.textTertiary} />
      );
    }
    return onPress && <Icon name="chevron-forward" size={18} color={colors.textTertiary} />;
  }

  const content = (
    <>
      {leading}
      {icon && <IconDisc icon={icon} size={36} tone={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {renderAccessory()}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={value === undefined ? title : `${title}: ${value}`}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  value: { maxWidth: '45%' },
});
