import type { Sport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { CyclistSilhouette, FootSilhouette } from './AthleteSilhouettes';

interface SportFigureProps {
  sport: Sport;
  color: string;
  size: number;
}

export function SportFigure({ sport, color, size }: SportFigureProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-44 -85 88 88">
        {sport === 'ride' ? (
          <CyclistSilhouette color={color} />
        ) : (
          <FootSilhouette sport={sport} color={color} />
        )}
      </Svg>
    </View>
  );
}
