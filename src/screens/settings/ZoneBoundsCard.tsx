import type { ZoneRange } from '@tornante/core/analysis/zones';
import { ZONE_BOUND_RANGES_PCT } from '@tornante/core/users/thresholdCallables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { TextField } from '../../components/common/TextField';
import { useUser } from '../../stores/sessionStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { getZoneRanges, parseZoneBounds, ZONE_KINDS, type ZoneField } from './zoneForm';

interface ZoneBoundsCardProps {
  field: ZoneField;
  texts: string[];
  onChange: (texts: string[]) => void;
}

export function ZoneBoundsCard({ field, texts, onChange }: ZoneBoundsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { defaultBoundsPct, unit, palette } = ZONE_KINDS[field];
  const title = t(`settings.zoneEditor.${field}`);
  const boundsPct = parseZoneBounds(field, texts);
  const ranges = getZoneRanges(field, boundsPct, useUser());

  function describeRange({ min, max }: ZoneRange): string {
    if (min === null) return t('settings.zoneEditor.upTo', { max, unit });
    return max === null
      ? t('settings.zoneEditor.from', { min, unit })
      : t('settings.zoneEditor.between', { min, max, unit });
  }

  return (
    <Card
      title={title}
      action={{
        label: t('settings.zoneEditor.reset'),
        onPress: () => onChange(defaultBoundsPct.map(String)),
      }}
    >
      <AppText variant="detail" color="textSecondary">
        {t(`settings.zoneEditor.description.${field}`)}
      </AppText>
      {colors[palette].map((color, index) => (
        <View key={color} style={styles.row}>
          <View style={[styles.badge, { backgroundColor: color }]}>
            <AppText variant="label" color="onPrimary">
              {t('components.zoneNumber', { number: index + 1 })}
            </AppText>
          </View>
          <AppText variant="figureSmall" style={styles.range}>
            {ranges && describeRange(ranges[index])}
          </AppText>
          {index < texts.length && (
            <TextField
              aria-label={t('settings.zoneEditor.field', { title, number: index + 1 })}
              value={texts[index]}
              onChangeText={(text) =>
                onChange(texts.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
              keyboardType="number-pad"
              maxLength={4}
              selectTextOnFocus
              suffix="%"
              containerStyle={styles.field}
            />
          )}
        </View>
      ))}
      {boundsPct === null && (
        <AppText role="alert" variant="label" color="error">
          {t('settings.zoneEditor.invalid', ZONE_BOUND_RANGES_PCT[field])}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { minWidth: 36, paddingVertical: 6, alignItems: 'center', borderRadius: radii.thumbnail },
  range: { flex: 1 },
  field: { width: 96 },
}));
