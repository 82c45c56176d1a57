import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/common/FieldFrame';
import { ListGroup } from '../../components/common/ListGroup';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { UnitsControl } from '../../components/profile/UnitsControl';
import { useAction } from '../../hooks/useAction';
import {
  appearanceStore,
  setThemePreference,
  THEME_PREFERENCES,
} from '../../stores/appearanceStore';
import { updatePreferences } from '../../stores/profileActions';
import { useUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme/tokens';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const themePreference = appearanceStore((state) => state.themePreference);
  const save = useAction(updatePreferences);
  return (
    <ListGroup title={t('settings.display')}>
      <View style={styles.controls}>
        <UnitsControl units={user.units} onChange={(units) => save.run({ units })} />
        <FieldFrame label={t('settings.theme.label')}>
          <SegmentedControl
            variant="choice"
            label={t('settings.theme.label')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={themePreference}
            onChange={setThemePreference}
          />
        </FieldFrame>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.md, padding: SPACING.lg } });
