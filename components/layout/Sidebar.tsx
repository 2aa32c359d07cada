import { type NavigationAction, usePreventRemoveContext } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/common/Avatar';
import { BrandLogo } from '@/components/common/BrandLogo';
import { joinClassNames } from '@/components/common/classNames';
import { CountBadge } from '@/components/common/CountBadge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useDisclosure } from '@/components/common/useDisclosure';
import { OrganisationSheet } from '@/components/pages/organisations/OrganisationSheet';
import { useMember, useUser } from '@/services/session/hooks';

import { buildPopToAction, buildRouteAction } from './navigation';
import { NotificationBell } from './NotificationBell';
import { ADMINISTRATION_SECTIONS, canOpenRoute, type RouteName, type SectionName, SECTIONS } from './routes';
import { useSectionBadges } from './useSectionBadges';

const SIDEBAR_SECTIONS = ['Projects', 'MySites', 'Approvals', ...ADMINISTRATION_SECTIONS] as const;

type SidebarItemProps = {
  section: SectionName;
  activeSection?: SectionName;
  text?: string;
  leading?: ReactNode;
  onOpen: (section: SectionName) => void;
};

function SidebarItem({ section, activeSection, text, leading, onOpen }: SidebarItemProps) {
  const { label, icon, selectedIcon } = SECTIONS[section];
  const badgeCount = useSectionBadges()[section] ?? 0;
  const isActive = section === activeSection;

  return (
    <Pressable
      role="button"
      aria-label={[label, text, badgeCount].filter(Boolean).join(', ')}
      aria-current={isActive ? 'page' : undefined}
      onPress={() => onOpen(section)}
      className={joinClassNames(
        'min-h-11 flex-row items-center gap-3 rounded-photo px-3 active:opacity-70 web:-outline-offset-2',
        isActive ? 'bg-tint' : 'hover:bg-page',
      )}
    >
      {leading ?? <Icon name={isActive ? selectedIcon : icon} color={isActive ? 'primary' : 'muted'} />}
      <Text
        weight={isActive ? 'medium' : 'regular'}
        color={isActive ? 'primary' : 'ink'}
        numberOfLines={1}
        className="flex-1"
      >
        {text ?? label}
      </Text>
      <CountBadge count={badgeCount} />
    </Pressable>
  );
}

function OrganisationSwitcher() {
  const { orgName } = useMember();
  const sheet = useDisclosure();
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${orgName}, switch organisation`}
        onPress={sheet.open}
        className="min-h-11 flex-row items-center gap-2 rounded-photo border border-divider px-3 hover:bg-page active:opacity-70"
      >
        <Text variant="label" numberOfLines={1} className="flex-1">
          {orgName}
        </Text>
        <Icon name="chevronDown" size={16} color="muted" />
      </Pressable>
      <OrganisationSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

type SidebarProps = { activeSection?: SectionName; onNavigate: (action: NavigationAction) => void };

export function Sidebar({ activeSection, onNavigate }: SidebarProps) {
  const insets = useSafeAreaInsets();
  const member = useMember();
  const user = useUser();
  const userName = user.displayName ?? user.email;
  const hasUnsavedInput = Object.values(usePreventRemoveContext().preventedRoutes).some((route) => route.preventRemove);

  function openRoute(routeName: RouteName) {
    onNavigate(hasUnsavedInput ? buildPopToAction(routeName) : buildRouteAction(routeName));
  }

  const itemProps = { activeSection, onOpen: openRoute };

  return (
    <View
      role="navigation"
      className="flex-1 gap-4 px-3 py-5"
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
    >
      <View className="px-2 pb-1">
        <BrandLogo />
      </View>
      <OrganisationSwitcher />
      <ScrollView contentContainerClassName="gap-0.5">
        {SIDEBAR_SECTIONS.filter((section) => canOpenRoute(member, section)).map((section) => (
          <SidebarItem key={section} {...itemProps} section={section} />
        ))}
      </ScrollView>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SidebarItem {...itemProps} section="Profile" text={userName} leading={<Avatar name={userName} />} />
        </View>
        <NotificationBell onPress={() => openRoute('Notifications')} />
      </View>
    </View>
  );
}
