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

  function describeZone(index: number): string | undefined {
    const range = ranges?.[index];
    return range && `${range.min ?? 0}–${range.max} ${unit}`;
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
      <View aria-hidden style={styles.strip}>
        {colors[palette].map((color, index) => (
          <View key={color} style={[styles.zone, { backgroundColor: color }]}>
            <AppText variant="label" color="onPrimary">
              {t('components.zoneNumber', { number: index + 1 })}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.fields}>
        {texts.map((text, index) => (
          <TextField
            key={index}
            label={t('settings.zoneEditor.bound', { number: index + 1 })}
            aria-label={t('settings.zoneEditor.field', { title, number: index + 1 })}
            hint={describeZone(index)}
            value={text}
            onChangeText={(newText) =>
              onChange(texts.map((other, otherIndex) => (otherIndex === index ? newText : other)))
            }
            keyboardType="number-pad"
            maxLength={4}
            selectTextOnFocus
            suffix="%"
            containerStyle={styles.field}
          />
        ))}
      </View>
      {boundsPct === null && (
        <AppText role="alert" variant="label" color="error">
          {t('settings.zoneEditor.invalid', ZONE_BOUND_RANGES_PCT[field])}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  strip: {
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  zone: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexBasis: '40%', flexGrow: 1 },
}));
