import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface HeroFigureProps {
  value: string;
  unit?: string;
  label?: string;
  align?: 'center' | 'flex-start';
}

/** The main number of a screen, with its unit on the same baseline. */
export function HeroFigure({
  value,
  unit,
  label,
  align = 'center',
}: HeroFigureProps): ReactElement {
  return (
    <View accessible style={{ alignItems: align }}>
      <AppText variant="hero" numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit ? <AppText variant="heading" color="textSecondary">{` ${unit}`}</AppText> : null}
      </AppText>
      {label !== undefined && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
    </View>
  );
}
