import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { Scrubber } from './Scrubber';
import { PLAYBACK_SPEEDS, type Playback } from './usePlayback';

/** A replay runs for minutes without a touch, in which the phone would lock its screen. */
function ScreenWakeLock(): null {
  // Android rejects the release once its activity is gone, which has ended the lock anyway.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPlaying, durationSec, seekTo } = playback;
  return (
    <View>
      {isPlaying && <ScreenWakeLock />}
      <Scrubber playback={playback} />
      <View style={styles.row}>
        <IconButton
          icon="play-skip-back"
          label={t('races.playback.restart')}
          onPress={() => seekTo(0)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'races.playback.pause' : 'races.playback.play')}
          variant="primary"
          size={56}
          onPress={playback.togglePlaying}
          style={styles.playButton}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('races.playback.skipToEnd')}
          onPress={() => seekTo(durationSec)}
        />
        <SegmentedControl
          label={t('races.playback.speed')}
          options={PLAYBACK_SPEEDS.map((speed) => ({
            value: speed,
            label: t('races.playback.speedOption', { speed }),
          }))}
          value={playback.speed}
          onChange={playback.setSpeed}
          style={styles.speeds}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  playButton: shadows.glow,
  speeds: { flex: 1, maxWidth: 168, marginStart: 'auto' },
}));
