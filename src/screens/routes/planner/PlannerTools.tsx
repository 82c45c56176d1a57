import {
  canAddWaypoint,
  isLoop,
  isRoutable,
  type DraftAction,
  type RouteDraft,
} from '@tornante/core/routes/routeDraft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

interface Tool {
  type: 'undo' | 'reverse' | 'closeLoop' | 'clear';
  icon: IconName;
  isAvailable: boolean;
}

interface PlannerToolsProps {
  draft: RouteDraft;
  dispatch: (action: DraftAction) => void;
}

export function PlannerTools({
  draft: { request, undoStack },
  dispatch,
}: PlannerToolsProps): ReactElement {
  const { t } = useTranslation();
  const canCloseLoop = isRoutable(request) && !isLoop(request) && canAddWaypoint(request);
  const tools: Tool[] = [
    { type: 'undo', icon: 'arrow-undo-outline', isAvailable: undoStack.length > 0 },
    { type: 'reverse', icon: 'swap-horizontal-outline', isAvailable: isRoutable(request) },
    { type: 'closeLoop', icon: 'repeat-outline', isAvailable: canCloseLoop },
    { type: 'clear', icon: 'trash-outline', isAvailable: request.waypoints.length > 0 },
  ];
  return (
    <View role="toolbar" style={styles.toolbar}>
      {tools.map(({ type, icon, isAvailable }) => (
        <Touchable
          key={type}
          aria-label={t(`routes.planner.tools.${type}`)}
          isDisabled={!isAvailable}
          onPress={() => dispatch({ type })}
          style={styles.tool}
        >
          <Icon name={icon} size={21} />
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t(`routes.planner.tools.${type}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
  tool: {
    flexGrow: 1,
    flexBasis: 'auto',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
});
