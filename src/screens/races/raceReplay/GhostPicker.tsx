import { MAX_GHOST_COUNT } from '@tornante/core/replay/raceTimeline';
import { areConcurrent } from '@tornante/core/segments/segment';
import { formatClock } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Touchable } from '../../../components/common/Touchable';
import { formatDate } from '../../../i18n/dateFormat';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { formatSignedGap, type Racer } from './racer';
import type { RaceField, RaceLineup } from './useRaceLineup';

interface CandidateRowProps {
  candidate: Racer;
  lineup: RaceLineup;
}

function CandidateRow({
  candidate,
  lineup: { racers, toggleGhost },
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [reference, ...ghosts] = racers;
  const ghost = ghosts.find(({ id }) => id === candidate.id);
  const date = formatDate(candidate.startAt);
  const isConcurrent = reference.isViewer && areConcurrent(candidate, reference);
  const time = formatClock(candidate.elapsedSec);
  return (
    <Touchable
      role="checkbox"
      aria-checked={ghost !== undefined}
      aria-label={`${candidate.label}, ${time}`}
      onPress={() => toggleGhost(candidate.id)}
      style={styles.row}
    >
      <Avatar name={candidate.displayName} color={ghost?.color ?? colors.medal.silver} size={36} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {candidate.label}
        </AppText>
        {!candidate.isViewer && (
          <AppText variant="caption" color="textSecondary">
            {isConcurrent ? t('races.race.concurrent', { date }) : date}
          </AppText>
        )}
      </View>
      <View style={styles.result}>
        <AppText variant="figureSmall">{time}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatSignedGap(candidate.elapsedSec - reference.elapsedSec)}
        </AppText>
      </View>
      <Icon
        name={ghost ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={ghost ? colors.primaryText : colors.textTertiary}
      />
    </Touchable>
  );
}

interface GhostPickerProps {
  isVisible: boolean;
  onClose: () => void;
  /** The heading above the efforts of others. */
  othersTitle: string;
  field: RaceField;
  lineup: RaceLineup;
}

export function GhostPicker({
  isVisible,
  onClose,
  othersTitle,
  field,
  lineup,
}: GhostPickerProps): ReactElement {
  const { t } = useTranslation();
  const sections = [
    { title: othersTitle, candidates: field.candidates.filter(({ isViewer }) => !isViewer) },
    {
      title: t('races.race.pickerOwn'),
      candidates: field.candidates.filter(({ isViewer }) => isViewer),
    },
  ].filter(({ candidates }) => candidates.length > 0);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('races.race.pickerTitle', { maxCount: MAX_GHOST_COUNT })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {sections.map(({ title, candidates }) => (
        <View key={title}>
          <SectionTitle title={title} variant="overline" />
          {candidates.map((candidate) => (
            <CandidateRow key={candidate.id} candidate={candidate} lineup={lineup} />
          ))}
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  result: { alignItems: 'flex-end' },
});
