import { useRoute } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/components/common/classNames';
import { Text } from '@/components/common/Text';

import { buildPopToAction, useAppNavigation } from './navigation';
import { getRouteSection, SECTIONS } from './routes';

export type Breadcrumb = { label: string; onPress?: () => void };

type WideHeaderProps = {
  title: string;
  breadcrumbs: Breadcrumb[];
  badge?: ReactNode;
  trailing?: ReactNode;
  /** Limits the header to the width of a form, so that `trailing` stays above the content. */
  isNarrow?: boolean;
};

function BreadcrumbItem({ label, onPress }: Breadcrumb) {
  if (!onPress) {
    return (
      <Text variant="caption" numberOfLines={1} className="shrink">
        {label}
      </Text>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Go to ${label}`}
      onPress={onPress}
      className="-my-1 shrink py-1 active:opacity-60"
    >
      <Text variant="caption" color="accent" numberOfLines={1} className="web:hover:underline">
        {label}
      </Text>
    </Pressable>
  );
}

/** The wide layout's header. The route's section is prepended to `breadcrumbs`. */
export function WideHeader({ title, breadcrumbs, badge, trailing, isNarrow }: WideHeaderProps) {
  const navigation = useAppNavigation();
  const route = useRoute();
  const section = getRouteSection(route.name);
  const allBreadcrumbs = [...breadcrumbs];
  if (section && section !== route.name) {
    allBreadcrumbs.unshift({
      label: SECTIONS[section].label,
      onPress: () => navigation.dispatch(buildPopToAction(section)),
    });
  }

  return (
    <View
      className={joinClassNames('mx-8 min-h-[86px] flex-row items-center gap-4 pb-4 pt-6', isNarrow && 'max-w-form')}
    >
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          {allBreadcrumbs.map((breadcrumb, index) => (
            <Fragment key={index}>
              {index > 0 && <Text variant="caption">/</Text>}
              <BreadcrumbItem {...breadcrumb} />
            </Fragment>
          ))}
        </View>
        <View className="flex-row items-center gap-3">
          <Text role="heading" aria-level={1} variant="headline" numberOfLines={1} className="shrink">
            {title}
          </Text>
          {badge}
        </View>
      </View>
      <View className="flex-row items-start gap-2">{trailing}</View>
    </View>
  );
}
