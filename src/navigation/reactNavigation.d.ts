import type { ScreenParamList } from './paramLists';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParamList {}
  }
}
