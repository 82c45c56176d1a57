import { OSM_COPYRIGHT_URL } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { showErrorToast } from '../../../hooks/toasts';
import { createThemedStyles } from '../../../theme/createThemedStyles';

/** The attribution that OpenStreetMap's licence requires wherever a route is drawn on a map. */
export function MapCredit({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(OSM_COPYRIGHT_URL).catch(showErrorToast)}
      style={[styles.credit, style]}
    >
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('routes.mapCredit')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  credit: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.tag,
    backgroundColor: colors.card,
  },
}));
