import type { StoryCard } from '@tornante/core/stories/story';
import type { Sport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getTint } from '../../theme/colorUtils';
import { DARK_PALETTE } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/tokens';
import { getActivityTitle } from '../activities/activityTitle';
import { SPORT_ICONS } from '../activities/sportIcons';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Logo } from '../common/Logo';
import type { LabeledAction } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import { describeMedal } from '../medals/describeMedal';
import { PosterArt } from './PosterArt';
import { PosterBackdrop } from './PosterBackdrop';
import { selectPosterFigures } from './posterFigures';

/** About the height of a poster with a route, for its skeleton. */
export const TYPICAL_POSTER_HEIGHT = 460;

const MAX_MEDAL_COUNT = 2;

const ACCENT_COLORS: Record<Sport, string> = {
  ride: DARK_PALETTE.primary,
  run: DARK_PALETTE.metric.speed,
  walk: DARK_PALETTE.metric.form,
};

function MedalPill({ text, hasIcon = true }: { text: string; hasIcon?: boolean }): ReactElement {
  return (
    <View style={styles.medal}>
      {hasIcon && <Icon name="medal" size={14} color={DARK_PALETTE.medal.gold} />}
      <AppText variant="label" numberOfLines={1} style={styles.medalText}>
        {text}
      </AppText>
    </View>
  );
}

interface StoryPosterProps {
  card: StoryCard;
  /** Makes the poster a button. `label` tells a screen reader what it does. */
  action?: LabeledAction;
}

/** An activity as a poster. It is dark in both themes, so that it looks the same to everyone. */
export function StoryPoster({ card, action }: StoryPosterProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sport, unrankedReason } = card;
  const accentColor =
    card.profile?.metric === 'power' ? DARK_PALETTE.metric.power : ACCENT_COLORS[sport];
  const title = getActivityTitle(card);
  const kind =
    unrankedReason === 'virtual' || unrankedReason === 'eBike'
      ? t(`stories.card.${unrankedReason}`)
      : t(`common.sport.${sport}`);
  const overline = `${kind} · ${formatters.formatDate(card.localDate)}`;
  const { hero, stats } = selectPosterFigures(card, formatters);
  // The last medals are the rarest: the longest efforts, then distance and climbing.
  const medalTexts = [...card.medals].reverse().map((medal) => {
    const { label, value } = describeMedal(medal, formatters);
    return `${label} · ${value}`;
  });
  const hiddenMedalCount = medalTexts.length - MAX_MEDAL_COUNT;
  const statTexts = stats.map(({ label, text }) => `${label} ${text}`);
  const Container = action ? Touchable : View;

  return (
    <Container
      accessible
      role={action ? 'button' : 'img'}
      {...(action && { onPress: action.onPress, accessibilityHint: action.label })}
      aria-label={[title, overline, hero.text, ...statTexts, ...medalTexts].join(', ')}
      style={styles.poster}
    >
      <PosterBackdrop accentColor={accentColor} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.overline}>
            <Icon name={SPORT_ICONS[sport]} size={15} color={accentColor} />
            <AppText variant="overline" color="onOverlaySecondary" style={styles.shrink}>
              {overline}
            </AppText>
          </View>
          <AppText variant="title" color="onOverlay" numberOfLines={2}>
            {title}
          </AppText>
        </View>
        <Logo size={28} />
      </View>
      <PosterArt card={card} color={accentColor} />
      <View style={styles.figures}>
        <AppText variant="hero" color="onOverlay" maxFontSizeMultiplier={1.1}>
          {hero.value}
          <AppText variant="figure" color="onOverlaySecondary">
            {hero.unit && ` ${hero.unit}`}
          </AppText>
        </AppText>
        <View style={styles.stats}>
          {stats.map(({ label, value, unit }) => (
            <View key={label} style={styles.stat}>
              <AppText variant="figure" color="onOverlay">
                {value}
                <AppText variant="label" color="onOverlaySecondary">
                  {unit && ` ${unit}`}
                </AppText>
              </AppText>
              <AppText variant="caption" color="onOverlaySecondary">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        {medalTexts.length > 0 && (
          <View style={styles.medals}>
            {medalTexts.slice(0, MAX_MEDAL_COUNT).map((text) => (
              <MedalPill key={text} text={text} />
            ))}
            {hiddenMedalCount > 0 && (
              <MedalPill
                text={t('stories.card.moreMedals', { count: hiddenMedalCount })}
                hasIcon={false}
              />
            )}
          </View>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  poster: {
    overflow: 'hidden',
    paddingVertical: SPACING.xl,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: DARK_PALETTE.border,
    backgroundColor: DARK_PALETTE.card,
  },
  header: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.xl },
  titles: { flex: 1, gap: SPACING.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  figures: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  stat: { flexGrow: 1 },
  medals: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.md },
  medal: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: getTint(DARK_PALETTE.medal.gold, 0.14),
  },
  medalText: { flexShrink: 1, color: DARK_PALETTE.medal.gold },
});
