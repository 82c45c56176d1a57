import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconDisc } from '../../../components/common/IconDisc';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { describeImport } from '../../../components/imports/describeImport';
import { importStore } from '../../../stores/importStore';

/** Leads back to a file import that is running or paused. */
export function ImportStatus(): ReactElement | null {
  const navigation = useNavigation();
  const state = importStore();
  if (state.queue.length === 0) return null;
  const { icon, tone, title, detail } = describeImport(state);
  return (
    <ListGroup>
      <ListRow
        leading={<IconDisc icon={icon} tone={tone} size={36} />}
        title={title}
        description={detail}
        onPress={() => navigation.navigate('ImportFiles')}
      />
    </ListGroup>
  );
}
