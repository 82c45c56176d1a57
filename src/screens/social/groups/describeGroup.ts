import type { Group } from '@tornante/core/social/group';

import { i18n } from '../../../i18n';

export type GroupFacts = Pick<Group, 'sport'> & Partial<Pick<Group, 'private' | 'memberCount'>>;

/** "Cycling · Private · 12 members", without the facts that are not given. */
export function describeGroup({ sport, private: isPrivate, memberCount }: GroupFacts): string {
  const facts: string[] = [i18n.t(`social.sport.${sport}`)];
  if (isPrivate !== undefined) {
    facts.push(i18n.t(isPrivate ? 'social.groups.private' : 'social.groups.public'));
  }
  if (memberCount !== undefined) {
    facts.push(i18n.t('social.groups.memberCount', { count: memberCount }));
  }
  return facts.join(' · ');
}
