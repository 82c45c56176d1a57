const APP_SCHEME = 'tornante';
export const APP_LINK_PREFIX = `${APP_SCHEME}://`;

export const APPLE_SIGN_IN_RETURN_URL = `${APP_LINK_PREFIX}oauth/apple`;
export const SOURCE_LINK_RETURN_URL = `${APP_LINK_PREFIX}oauth/source`;

export const FRIEND_INVITE_PATH = 'friend';
export const GROUP_INVITE_PATH = 'join';

export function buildFriendInviteLink(friendCode: string): string {
  return `${APP_LINK_PREFIX}${FRIEND_INVITE_PATH}/${friendCode}`;
}

export function buildGroupInviteLink(inviteCode: string): string {
  return `${APP_LINK_PREFIX}${GROUP_INVITE_PATH}/${inviteCode}`;
}
