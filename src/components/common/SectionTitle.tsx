import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink, type LabeledAction } from './TextLink';

interface SectionTitleProps {
  title: string;
  variant?: 'heading' | 'overline';
  icon?: IconName;
  action?: LabeledAction;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({
  title,
  variant = 'heading',
  icon,
  action,
  trailing,
  style,
}: SectionTitleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} size={16} color={colors.primaryText} />}
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'textTertiary' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
