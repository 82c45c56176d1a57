import { SPORTS, type Sport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SportFigure } from '../../components/artwork/SportFigure';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

interface SportPickerProps {
  selectedSport: Sport;
  onSelect: (sport: Sport) => void;
}

export function SportPicker({ selectedSport, onSelect }: SportPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('account.fields.sport')} style={styles.tiles}>
        {SPORTS.map((sport) => {
          const isSelected = sport === selectedSport;
          const colorRole = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={sport}
              role="radio"
              aria-label={t(`common.sport.${sport}`)}
              aria-checked={isSelected}
              onPress={() => onSelect(sport)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <SportFigure sport={sport} color={colors[colorRole]} size={68} />
              <AppText variant="heading" color={colorRole}>
                {t(`common.sport.${sport}`)}
              </AppText>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="checkmark-circle" size={20} color={colors.onPrimary} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <AppText variant="detail" color="textSecondary">
        {t(`account.onboarding.sport.${selectedSport}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  picker: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  checkMark: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
