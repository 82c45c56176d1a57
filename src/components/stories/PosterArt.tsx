import type { StoryCard } from '@tornante/core/stories/story';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '../../theme/colorUtils';
import { SPACING } from '../../theme/tokens';
import { RouteThumbnail } from '../activities/RouteThumbnail';
import { SPORT_ICONS } from '../activities/sportIcons';
import { Icon } from '../common/Icon';
import { PosterProfile } from './PosterProfile';

const ART_HEIGHT = 232;
const PROFILE_HEIGHT = 52;
const SOLE_PROFILE_HEIGHT = 140;
const GLOW_STROKE_WIDTH = 11;
const ROUTE_STROKE_WIDTH = 3.5;

/** The route above its profile. Without a route, the profile or the sport's icon takes its place. */
export function PosterArt({ card, color }: { card: StoryCard; color: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const hasRoute = card.polylines.length > 0;
  const routeProps = {
    polyline: card.polylines,
    width,
    height: ART_HEIGHT - PROFILE_HEIGHT / 2,
    style: styles.route,
  };
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.art, { height: hasRoute ? ART_HEIGHT : SOLE_PROFILE_HEIGHT + SPACING.xl }]}
    >
      {width > 0 && card.profile && (
        <PosterProfile
          profile={card.profile}
          width={width}
          height={hasRoute ? PROFILE_HEIGHT : SOLE_PROFILE_HEIGHT}
          color={color}
        />
      )}
      {width > 0 && hasRoute && (
        <>
          <RouteThumbnail
            {...routeProps}
            color={getTint(color, 0.2)}
            strokeWidth={GLOW_STROKE_WIDTH}
          />
          <RouteThumbnail {...routeProps} color={color} strokeWidth={ROUTE_STROKE_WIDTH} />
        </>
      )}
      {!hasRoute && !card.profile && (
        <Icon name={SPORT_ICONS[card.sport]} size={104} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'flex-end' },
  route: { position: 'absolute', top: 0, left: 0, backgroundColor: 'transparent' },
});
