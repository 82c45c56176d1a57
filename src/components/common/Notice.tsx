import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './tones';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** An inline hint, warning or prompt. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = 'information-circle',
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="rowTitle">{title}</AppText>}
        <AppText variant="detail">{message}</AppText>
        {action && <Button size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADII.input },
  content: { flex: 1, gap: SPACING.xxs },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
