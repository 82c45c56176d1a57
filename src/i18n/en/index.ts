import { common, commonErrors } from './common';
import { account, accountErrors } from './account';
import { imports, importsErrors } from './imports';
import { history, historyErrors } from './history';
import { sources, sourcesErrors } from './sources';
import { social, socialErrors } from './social';
import { stories, storiesErrors } from './stories';
import { territories } from './territories';
import { races, racesErrors } from './races';
import { routes, routesErrors } from './routes';
import { coach, coachErrors } from './coach';
import { premium, premiumErrors } from './premium';
import { components } from './components';
import { activities } from './activities';
import { settings } from './settings';

export const en = {
  common,
  components,
  activities,
  settings,
  account,
  imports,
  history,
  sources,
  social,
  stories,
  territories,
  races,
  routes,
  coach,
  premium,
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...importsErrors,
    ...historyErrors,
    ...sourcesErrors,
    ...socialErrors,
    ...storiesErrors,
    ...racesErrors,
    ...routesErrors,
    ...coachErrors,
    ...premiumErrors,
  },
} as const;
