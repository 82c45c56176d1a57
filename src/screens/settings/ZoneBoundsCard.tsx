import { ZONE_BOUND_RANGES_PCT } from '@tornante/core/users/thresholdCallables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { useUser } from '../../stores/sessionStore';
import { useTheme } from '../../theme/useTheme';
import {
  getZoneRanges,
  listInvalidBoundIndexes,
  parseZoneBounds,
  ZONE_KINDS,
  type ZoneField,
} from './zoneForm';
import { ZoneBoundInput, ZoneRow } from './ZoneRow';

interface ZoneBoundsCardProps {
  field: ZoneField;
  texts: string[];
  onChange: (texts: string[]) => void;
}

export function ZoneBoundsCard({ field, texts, onChange }: ZoneBoundsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { defaultBoundsPct, unit, palette, namesKey } = ZONE_KINDS[field];
  const title = t(`settings.zoneEditor.${field}`);
  const names = t(namesKey, { returnObjects: true });
  const ranges = getZoneRanges(field, parseZoneBounds(field, texts), useUser());
  const invalidIndexes = listInvalidBoundIndexes(field, texts);
  const errorText = t('settings.zoneEditor.invalid', ZONE_BOUND_RANGES_PCT[field]);

  function describeRange(index: number): string | undefined {
    if (!ranges) return undefined;
    const { min, max } = ranges[index];
    return max === null
      ? t('settings.zoneEditor.openRange', { min: min ?? 0, unit })
      : t('settings.zoneEditor.range', { min: min ?? 0, max, unit });
  }

  return (
    <Card
      padding="compact"
      title={title}
      action={{
        label: t('settings.zoneEditor.reset'),
        onPress: () => onChange(defaultBoundsPct.map(String)),
      }}
    >
      <AppText variant="detail" color="textSecondary">
        {t(`settings.zoneEditor.description.${field}`)}
      </AppText>
      {names.map((name, index) => (
        <ZoneRow
          key={name}
          zoneNumber={index + 1}
          color={colors[palette][index]}
          name={name}
          rangeText={describeRange(index)}
          error={invalidIndexes.includes(index) ? errorText : undefined}
        >
          {index < texts.length && (
            <ZoneBoundInput
              label={t('settings.zoneEditor.field', { title, number: index + 1 })}
              text={texts[index]}
              isInvalid={invalidIndexes.includes(index)}
              onChange={(newText) =>
                onChange(texts.map((text, otherIndex) => (otherIndex === index ? newText : text)))
              }
            />
          )}
        </ZoneRow>
      ))}
    </Card>
  );
}
