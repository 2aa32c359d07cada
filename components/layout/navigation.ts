import { CommonActions, type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { isTabName } from './routes';

/** The props of a page in app/. `Params` becomes the type of that route's params throughout the app. */
export type PageProps<Params> = { route: { params: Params } };

type RootParamList = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}

/** Navigates to a tab or a stack route whose name is known only at run time. */
export function buildRouteAction(routeName: string, params?: object): NavigationAction {
  if (isTabName(routeName)) return CommonActions.navigate('Tabs', { screen: routeName, params });
  return CommonActions.navigate(routeName, params);
}

/** Like `buildRouteAction`, but closes the current screen, so a form with unsaved input asks first. */
export function buildPopToAction(routeName: string): NavigationAction {
  if (isTabName(routeName)) return StackActions.popTo('Tabs', { screen: routeName });
  return StackActions.popTo(routeName, undefined, { merge: true });
}
