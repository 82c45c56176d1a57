import type { LinkingOptions } from '@react-navigation/native';
import { APP_LINK_PREFIX, FRIEND_INVITE_PATH, GROUP_INVITE_PATH } from '@tornante/core/appLinks';
import { Linking } from 'react-native';
import { createStore } from 'zustand';

import { reportIfUnexpected } from '../stores/crashReporting';
import type { ScreenParamList } from './paramLists';

/** A link waits here until the user has signed in and finished onboarding. */
const pendingLinkStore = createStore<{ url: string | null }>(() => ({ url: null }));

function takePendingLink(): string | null {
  const { url } = pendingLinkStore.getState();
  if (url !== null) pendingLinkStore.setState({ url: null });
  return url;
}

function keepInviteLink(url: string | null): void {
  const isInvite = [FRIEND_INVITE_PATH, GROUP_INVITE_PATH].some((path) =>
    url?.startsWith(`${APP_LINK_PREFIX}${path}/`),
  );
  if (isInvite) pendingLinkStore.setState({ url });
}

/** Collects invite links, the one that launched the app included. Returns the unsubscribe. */
export function watchInviteLinks(): () => void {
  Linking.getInitialURL().then(keepInviteLink, reportIfUnexpected);
  const subscription = Linking.addEventListener('url', ({ url }) => keepInviteLink(url));
  return () => subscription.remove();
}

export const LINKING: LinkingOptions<ScreenParamList> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    initialRouteName: 'Main',
    screens: {
      AddFriend: `${FRIEND_INVITE_PATH}/:friendCode`,
      JoinGroup: `${GROUP_INVITE_PATH}/:inviteCode`,
    },
  },
  getInitialURL: takePendingLink,
  subscribe: (openLink) =>
    pendingLinkStore.subscribe(() => {
      const url = takePendingLink();
      if (url !== null) openLink(url);
    }),
};
