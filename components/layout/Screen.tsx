import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ActionList, compactActions, OverflowMenu } from '@/components/common/ActionSheet';
import { type Action, Button } from '@/components/common/Button';
import { joinClassNames } from '@/components/common/classNames';
import { FloatingButton } from '@/components/common/FloatingButton';
import { useIsWide } from '@/components/common/useIsWide';
import { useBadgeCounts } from '@/services/api/notifications';

import { AppHeader } from './AppHeader';
import { useAppNavigation } from './navigation';
import { NotificationBell } from './NotificationBell';
import { OfflineBanner } from './OfflineBanner';
import { isTabName } from './routes';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { type Breadcrumb, WideHeader } from './WideHeader';

export type ScreenProps = Omit<ScreenBodyProps, 'floatingButton'> & {
  title: string;
  subtitle?: string;
  /** Wide layout only. Follows the section's own breadcrumb, and defaults to `subtitle`. */
  breadcrumbs?: Breadcrumb[];
  /** Wide layout only. Displayed after the title. */
  badge?: ReactNode;
  /** Wide layout only. Displayed before the header's buttons. */
  headerAccessory?: ReactNode;
  /** The floating button on a phone, and the header's primary button in the wide layout. */
  primaryAction?: Action | false;
  /** Menu rows on a phone, and header buttons in the wide layout. */
  actions?: ActionList;
  /** Menu rows in both layouts. */
  menuActions?: ActionList;
};

function PhoneScreenHeader({ title, subtitle, actions = [], menuActions = [] }: ScreenProps) {
  const navigation = useAppNavigation();
  const isTab = isTabName(useRoute().name);
  const trailing = (
    <>
      <OverflowMenu title={title} actions={[...actions, ...menuActions]} />
      {isTab && <NotificationBell onPress={() => navigation.navigate('Notifications')} />}
    </>
  );
  return (
    <AppHeader title={title} subtitle={subtitle} onBack={isTab ? undefined : navigation.goBack} trailing={trailing} />
  );
}

function WideScreenHeader(props: ScreenProps) {
  const { title, subtitle, badge, headerAccessory, primaryAction, actions, menuActions = [], isNarrow } = props;
  // The sidebar is outside every screen. This read refreshes its badges when the screen gains focus.
  useBadgeCounts();
  const breadcrumbs = props.breadcrumbs ?? (subtitle ? [{ label: subtitle }] : []);
  const trailing = (
    <>
      {headerAccessory}
      {compactActions(actions).map((action) => (
        <Button
          key={action.label}
          {...action}
          variant={action.isDestructive ? 'danger' : 'secondary'}
          className="max-w-56"
        />
      ))}
      {primaryAction && <Button {...primaryAction} className="max-w-56" />}
      <OverflowMenu title={title} actions={menuActions} />
    </>
  );
  return <WideHeader title={title} breadcrumbs={breadcrumbs} badge={badge} trailing={trailing} isNarrow={isNarrow} />;
}

/** The frame of every signed-in page: header, offline banner, content and footer. */
export function Screen(props: ScreenProps) {
  const { title, primaryAction } = props;
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  // React Navigation copies this option to the browser's document title.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // On web an inactive tab is only covered, which would leave its controls in the Tab order.
  const className = joinClassNames('flex-1 bg-page', !isFocused && 'web:invisible');

  return (
    <View role="main" className={className} style={{ paddingTop: isWide ? insets.top : 0 }}>
      {!isWide && <PhoneScreenHeader {...props} />}
      <OfflineBanner />
      {isWide && <WideScreenHeader {...props} />}
      <ScreenBody {...props} floatingButton={primaryAction && !isWide && <FloatingButton {...primaryAction} />} />
    </View>
  );
}
