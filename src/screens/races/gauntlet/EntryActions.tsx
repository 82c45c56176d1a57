import { useNavigation } from '@react-navigation/native';
import type { GauntletKey, Standing } from '@tornante/core/races/gauntlet';
import { formatClock } from '@tornante/core/units/numberFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { useAction } from '../../../hooks/useAction';
import { useJoinedGroup } from '../../../hooks/useJoinedGroup';
import { disqualifyEntry } from '../../../stores/gauntletStore';

interface EntryActionsProps extends GauntletKey {
  /** Null while no entry is selected. */
  entry: Standing | null;
  onClose: () => void;
}

/** What a tap on a standing offers, with the owner's confirmation of a disqualification. */
export function EntryActions({
  groupId,
  gauntletId,
  entry,
  onClose,
}: EntryActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useJoinedGroup(groupId)?.role === 'owner';
  const [entryToDisqualify, setEntryToDisqualify] = useState<Standing | null>(null);
  const disqualify = useAction(disqualifyEntry, {
    successMessage: t('races.gauntlet.disqualified'),
  });

  function listActions(selected: Standing): SheetAction[] {
    const disqualifyAction: SheetAction = {
      label: t('races.gauntlet.disqualify'),
      icon: 'ban',
      isDestructive: true,
      onPress: () => setEntryToDisqualify(selected),
    };
    return [
      {
        label: t('races.gauntlet.raceEntry'),
        icon: 'play',
        onPress: () =>
          navigation.navigate('GauntletReplay', { groupId, gauntletId, rivalUid: selected.userId }),
      },
      {
        label: t('races.gauntlet.viewProfile'),
        icon: 'person',
        onPress: () => navigation.navigate('MemberProfile', { uid: selected.userId }),
      },
      ...(isOwner ? [disqualifyAction] : []),
    ];
  }

  async function confirmDisqualification(): Promise<void> {
    if (entryToDisqualify && (await disqualify.run(groupId, entryToDisqualify)))
      setEntryToDisqualify(null);
  }

  return (
    <>
      <ActionSheet
        isVisible={entry !== null}
        title={entry?.displayName ?? ''}
        actions={entry ? listActions(entry) : []}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={entryToDisqualify !== null}
        title={t('races.gauntlet.disqualifyTitle', {
          name: entryToDisqualify?.displayName ?? '',
          time: formatClock(entryToDisqualify?.elapsedSec ?? null),
        })}
        message={t('races.gauntlet.disqualifyMessage')}
        confirmLabel={t('races.gauntlet.disqualifyConfirm')}
        isDestructive
        isLoading={disqualify.isPending}
        onConfirm={() => void confirmDisqualification()}
        onCancel={() => setEntryToDisqualify(null)}
      />
    </>
  );
}
