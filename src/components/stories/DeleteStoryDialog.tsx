import type { Story } from '@tornante/core/stories/story';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { deleteStory } from '../../stores/storyStore';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteStoryDialogProps {
  /** The dialog is hidden while this is null. */
  story: Story | null;
  onClose: () => void;
}

export function DeleteStoryDialog({ story, onClose }: DeleteStoryDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useAction(deleteStory, { successMessage: t('stories.deletion.done') });

  async function confirmDeletion(): Promise<void> {
    if (story && (await deletion.run(story))) onClose();
  }

  return (
    <ConfirmDialog
      isVisible={story !== null}
      title={t('stories.deletion.title')}
      message={t('stories.deletion.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    />
  );
}
