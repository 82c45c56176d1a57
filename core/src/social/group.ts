import { z } from 'zod';

import { sportSchema, type Sport } from '../users/user';

export const MAX_GROUP_MEMBER_COUNT = 200;
export const MAX_GROUPS_PER_USER = 50;
export const MIN_GROUP_NAME_LENGTH = 3;
export const MAX_GROUP_NAME_LENGTH = 40;

/** The ID of the one document in `groups/{id}/invites`. */
export const GROUP_INVITE_ID = 'current';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export const groupSettingsSchema = z.object({
  name: z
    .string()
    .overwrite(collapseWhitespace)
    .min(MIN_GROUP_NAME_LENGTH)
    .max(MAX_GROUP_NAME_LENGTH),
  sport: sportSchema,
  private: z.boolean(),
});
export type GroupSettings = z.infer<typeof groupSettingsSchema>;

/** `groups/{id}`. Every signed-in user can read a public group, so it holds no invite code. */
export interface Group extends GroupSettings {
  id: string;
  /** `normalizeSearchText(name)`, for prefix queries. */
  searchName: string;
  /** The owner's uid. */
  ownerId: string;
  memberCount: number;
  createdAt: string;
}

/** `groups/{id}/invites/current`. */
export interface GroupInvite {
  inviteCode: string;
}

export type GroupRole = 'owner' | 'member';

/** `groups/{groupId}/memberships/{userId}`. `userId` is the member's uid. */
export interface Membership {
  groupId: string;
  userId: string;
  displayName: string;
  role: GroupRole;
  joinedAt: string;
}

/** `users/{uid}/groupMemberships/{groupId}`: the user's own index of their groups. */
export interface JoinedGroup {
  groupId: string;
  name: string;
  sport: Sport;
  private: boolean;
  role: GroupRole;
  joinedAt: string;
}

/** Removes the differences that a search ignores: case, accents, quote style and spacing. */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'");
}
