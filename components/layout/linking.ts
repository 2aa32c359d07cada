import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { buildRouteAction } from './navigation';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

export type DrawerParamList = { Main: NavigatorScreenParams<ReactNavigation.RootParamList> };

function getPaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

const stackConfig = {
  // A pasted link opens above the tabs, so Back has a destination.
  initialRouteName: 'Tabs' as const,
  screens: {
    Tabs: { screens: { ...getPaths(TAB_ROUTES), Projects: { path: TAB_ROUTES.Projects.path, alias: [''] } } },
    ...getPaths(STACK_ROUTES),
  },
};

export function createLinking(getInitialURL: () => Promise<string | null>): LinkingOptions<DrawerParamList> {
  return { prefixes: [createURL('/'), 'frontage://'], config: { screens: { Main: stackConfig } }, getInitialURL };
}

/** Opens the app path `path` above the current screen. `useLinkTo` would replace the stack instead. */
export function buildPathAction(path: string): NavigationAction {
  const state = getStateFromPath<ReactNavigation.RootParamList>(path, stackConfig);
  const route = state && findFocusedRoute(state);
  return buildRouteAction(route?.name ?? 'NotFound', route?.params);
}
