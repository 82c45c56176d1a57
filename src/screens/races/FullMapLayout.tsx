import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewHandle, MapViewProps } from '../../adapters/mapView';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { MapPanel } from '../../components/common/MapPanel';
import { MapView } from '../../components/map/MapView';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';

const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;
/** The panel grows with its content until this much of the map is left, and then scrolls. */
const MIN_VISIBLE_MAP_HEIGHT = 112;

export type FullMap = Omit<MapViewProps, 'isInteractive' | 'padding' | 'style' | 'ref'>;

interface FullMapLayoutProps {
  title: string;
  subtitle: string;
  /** Null draws an empty map area, with `noMapMessage` if that is given. */
  map: FullMap | null;
  noMapMessage?: string;
  /** Replaces the default, which is `navigation.goBack()`. */
  onBack?: () => void;
  /** Pinned below the panel's scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

/** A full-screen map under a floating title, with a panel along the bottom. */
export function FullMapLayout({
  title,
  subtitle,
  map,
  noMapMessage,
  onBack,
  footer,
  children,
}: FullMapLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapViewHandle>(null);
  const padding = { top: top + TOP_BAR_HEIGHT, bottom: RADII.sheet };
  const minHeight = padding.top + MIN_VISIBLE_MAP_HEIGHT + padding.bottom;
  return (
    <View style={styles.screen}>
      <View style={[styles.mapArea, { minHeight }]}>
        {map ? (
          <MapView ref={mapRef} isInteractive padding={padding} style={styles.fill} {...map} />
        ) : (
          <View style={[styles.noMap, { paddingTop: padding.top }]}>
            <AppText variant="detail" color="textSecondary" align="center">
              {noMapMessage}
            </AppText>
          </View>
        )}
        <View style={[styles.topBar, { top: top + SPACING.sm }]}>
          <IconButton
            icon="chevron-back"
            variant="floating"
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
          <MapPanel style={styles.titles}>
            <AppText role="heading" variant="rowTitle" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle !== '' && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </MapPanel>
          <IconButton
            icon="scan-outline"
            variant="floating"
            label={t('races.replay.recenter')}
            isDisabled={!map}
            onPress={() => map && mapRef.current?.fitBounds(map.bounds)}
          />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: bottom + SPACING.md }]}>
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  fill: { flex: 1 },
  mapArea: { flex: 1, marginBottom: -radii.sheet, backgroundColor: colors.map.land },
  noMap: { flex: 1, justifyContent: 'center', padding: spacing.xxxl },
  topBar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  titles: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.large,
  },
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: { paddingHorizontal: spacing.gutter, borderTopWidth: 1, borderTopColor: colors.divider },
}));
