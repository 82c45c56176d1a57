import { MAX_GHOST_COUNT } from '@tornante/core/replay/raceTimeline';
import { areConcurrent } from '@tornante/core/segments/segment';
import { formatClock } from '@tornante/core/units/numberFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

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
import { formatSignedGap } from '../gapFormat';
import type { Racer } from './racer';
import type { RaceLineup } from './useRaceLineup';

/** Fills the tallest sheet, so that it does not grow while later rows render. */
const VISIBLE_ROW_COUNT = 16;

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
  /** The heading above the efforts of others. */
  othersTitle: string;
  candidates: Racer[];
  lineup: RaceLineup;
}

/** A button, and its sheet that adds ghosts to the race and removes them. */
export function GhostPicker({ othersTitle, candidates, lineup }: GhostPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const sections = [
    { key: 'others', title: othersTitle, data: candidates.filter(({ isViewer }) => !isViewer) },
    {
      key: 'own',
      title: t('races.race.pickerOwn'),
      data: candidates.filter(({ isViewer }) => isViewer),
    },
  ].filter(({ data }) => data.length > 0);
  return (
    <>
      <Button
        label={t('races.race.chooseGhosts')}
        accessibilityLabel={t('races.race.chooseGhostsLabel')}
        icon="people"
        variant="secondary"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title={t('races.race.pickerTitle', { maxCount: MAX_GHOST_COUNT })}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          initialNumToRender={VISIBLE_ROW_COUNT}
          renderSectionHeader={({ section }) => (
            <SectionTitle title={section.title} variant="overline" style={styles.sectionTitle} />
          )}
          renderItem={({ item }) => <CandidateRow candidate={item} lineup={lineup} />}
          contentContainerStyle={styles.list}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  sectionTitle: { paddingTop: SPACING.sm },
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  result: { alignItems: 'flex-end' },
});
