import { CommonActions, type NavigationAction } from '@react-navigation/native';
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

import { buildRouteAction } from './navigation';
import { NotificationBell } from './NotificationBell';
import { ADMINISTRATION_SECTIONS, canOpenRoute, type SectionName, SECTIONS } from './routes';
import { useSectionBadges } from './useSectionBadges';

const SIDEBAR_SECTIONS = ['Projects', 'MySites', 'Approvals', ...ADMINISTRATION_SECTIONS] as const;

type SidebarProps = { activeSection?: SectionName; onNavigate: (action: NavigationAction) => void };

function SidebarItem(props: SidebarProps & { section: SectionName; text?: string; leading?: ReactNode }) {
  const { section, activeSection, onNavigate, text, leading } = props;
  const { label, icon, selectedIcon } = SECTIONS[section];
  const badgeCount = useSectionBadges()[section] ?? 0;
  const isActive = section === activeSection;

  return (
    <Pressable
      role="button"
      aria-label={[label, text, badgeCount].filter(Boolean).join(', ')}
      aria-current={isActive ? 'page' : undefined}
      onPress={() => onNavigate(buildRouteAction(section))}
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

export function Sidebar(props: SidebarProps) {
  const insets = useSafeAreaInsets();
  const member = useMember();
  const user = useUser();
  const userName = user.displayName ?? user.email;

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
          <SidebarItem key={section} {...props} section={section} />
        ))}
      </ScrollView>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SidebarItem {...props} section="Profile" text={userName} leading={<Avatar name={userName} />} />
        </View>
        <NotificationBell onPress={() => props.onNavigate(CommonActions.navigate('Notifications'))} />
      </View>
    </View>
  );
}
