import type { Story } from '@tornante/core/stories/story';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { DeleteStoryDialog } from '../../components/stories/DeleteStoryDialog';
import { useFormatters } from '../../hooks/useFormatters';
import type { Audience } from './useAudiences';

interface AudienceListProps {
  audiences: Audience[];
  onSelectionChange: (groupId: string | null, isSelected: boolean) => void;
}

/** A switch for each audience, or a delete button where the story is already posted. */
export function AudienceList({ audiences, onSelectionChange }: AudienceListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [storyToDelete, setStoryToDelete] = useState<Story | null>(null);
  return (
    <>
      <ListGroup title={t('stories.preview.audience')} footer={t('stories.preview.privacyNote')}>
        {audiences.map(({ groupId, name, story, isSelected }) => (
          <ListRow
            key={groupId ?? 'friends'}
            title={name}
            description={
              story && t('stories.preview.posted', { time: formatDateTime(story.createdAt) })
            }
            icon={groupId === null ? 'people' : undefined}
            leading={groupId && <Avatar name={name} colorKey={groupId} size={36} shape="rounded" />}
            toggle={{ isOn: isSelected, onChange: (isOn) => onSelectionChange(groupId, isOn) }}
            trailing={
              story && (
                <IconButton
                  icon="trash-outline"
                  label={t('stories.deletion.labelFor', { audience: name })}
                  onPress={() => setStoryToDelete(story)}
                />
              )
            }
          />
        ))}
      </ListGroup>
      <DeleteStoryDialog story={storyToDelete} onClose={() => setStoryToDelete(null)} />
    </>
  );
}
