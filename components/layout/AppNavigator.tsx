import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { useIsWide } from '@/components/common/useIsWide';
import { DecoderPrefetch } from '@/components/pages/scan/DecoderPrefetch';
import { InterruptedVisitRedirect } from '@/components/pages/visits/InterruptedVisitRedirect';
import { VisitThumbnailPrefetch } from '@/components/pages/visits/VisitThumbnailPrefetch';
import { navigationTheme } from '@/constants/libraryThemes';
import { layout } from '@/constants/theme';
import { useMember } from '@/services/session/hooks';
import { joinDetails } from '@/utils/formatText';

import { createLinking, type DrawerParamList } from './linking';
import { MountLimit } from './MountLimit';
import { RouteGuard } from './RouteGuard';
import {
  canOpenRoute,
  getRouteSection,
  type RouteName,
  type SectionName,
  STACK_ROUTE_NAMES,
  TAB_NAMES,
} from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

/** The component of each route. Each one declares its own params with `PageProps`. */
export type Pages = Record<RouteName, (props: never) => ReactNode>;

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

type PageLayoutProps = { route: { key: string; name: string }; children: ReactNode };

function renderGuardedPage({ route, children }: PageLayoutProps) {
  return <RouteGuard routeName={route.name}>{children}</RouteGuard>;
}

function renderStackPage(props: PageLayoutProps) {
  return <MountLimit routeKey={props.route.key}>{renderGuardedPage(props)}</MountLimit>;
}

function TabNavigator({ pages }: { pages: Pages }) {
  const member = useMember();
  return (
    <>
      <Tabs.Navigator
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderGuardedPage}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_NAMES.filter((name) => canOpenRoute(member, name)).map((name) => (
          <Tabs.Screen key={name} name={name} component={pages[name] as ComponentType} />
        ))}
      </Tabs.Navigator>
      <InterruptedVisitRedirect />
      <VisitThumbnailPrefetch />
      <DecoderPrefetch />
    </>
  );
}

function StackNavigator({ pages }: { pages: Pages }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderStackPage}>
      <Stack.Screen name="Tabs">{() => <TabNavigator pages={pages} />}</Stack.Screen>
      {STACK_ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={pages[name] as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

type AppNavigatorProps = { pages: Pages; getInitialUrl: () => Promise<string | null> };

/** Both layouts use one navigator tree, so resizing the window keeps every screen's state. */
export function AppNavigator({ pages, getInitialUrl }: AppNavigatorProps) {
  const isWide = useIsWide();
  const navigationRef = useNavigationContainerRef<DrawerParamList>();
  const [activeSection, setActiveSection] = useState<SectionName>();
  const linking = useMemo(() => createLinking(getInitialUrl), [getInitialUrl]);

  function updateActiveSection() {
    setActiveSection(getRouteSection(navigationRef.getCurrentRoute()?.name ?? ''));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: (options) => joinDetails(options?.title, 'Frontage') }}
      onReady={updateActiveSection}
      onStateChange={updateActiveSection}
    >
      <Drawer.Navigator
        drawerContent={() => isWide && <Sidebar activeSection={activeSection} onNavigate={navigationRef.dispatch} />}
        screenOptions={{
          ...SCREEN_OPTIONS,
          drawerType: 'permanent',
          drawerStyle: isWide ? { width: layout.sidebarWidth } : { width: 0, display: 'none' },
        }}
      >
        <Drawer.Screen name="Main">{() => <StackNavigator pages={pages} />}</Drawer.Screen>
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
