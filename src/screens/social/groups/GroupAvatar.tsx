import type { ReactElement } from 'react';

import { Avatar } from '../../../components/common/Avatar';

interface GroupAvatarProps {
  groupId: string;
  name: string;
  size: number;
}

/** Groups are rounded squares, which tells them apart from people. */
export function GroupAvatar({ groupId, name, size }: GroupAvatarProps): ReactElement {
  return <Avatar shape="rounded" name={name} colorKey={groupId} size={size} />;
}
