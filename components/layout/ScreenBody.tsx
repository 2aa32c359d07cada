import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ComponentRef, type ReactNode, use, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinClassNames } from '@/components/common/classNames';
import { ScrollToViewContext } from '@/components/common/FieldFrame';
import { useIsWide } from '@/components/common/useIsWide';
import { type RefreshSource, useRefreshControl } from '@/components/common/useRefreshControl';
import { layout } from '@/constants/theme';

// Room under the focused input for its border and its error message.
const FOCUSED_FIELD_MARGIN = 48;

export type ScreenBodyProps = {
  /** The content fills the screen instead of scrolling, for a list, a table or a map. */
  isFixed?: boolean;
  /** Limits the content to the width of a form. */
  isNarrow?: boolean;
  /** A read's result. Enables pull to refresh. */
  refresh?: RefreshSource;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children?: ReactNode;
};

type ScrollingContentProps = Pick<ScreenBodyProps, 'refresh' | 'children'> & { footerHeight: number };

function ScrollingContent({ refresh, footerHeight, children }: ScrollingContentProps) {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const refreshControl = useRefreshControl(refresh);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(top - layout.pagePadding, 0) });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={refreshControl}
    >
      <View ref={contentRef} collapsable={false} className="grow p-4 wide:px-8 wide:pt-0">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

export function ScreenBody({ isFixed, isNarrow, refresh, footer, floatingButton, children }: ScreenBodyProps) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const widthClassName = isNarrow ? 'w-full max-w-form self-center wide:self-start' : undefined;

  return (
    <View className="flex-1">
      {isFixed ? (
        <View
          className={joinClassNames('flex-1 px-4 pt-4 wide:px-8 wide:pt-0', !footer && 'wide:pb-6')}
          style={{ marginBottom: contentInset }}
        >
          <View className={joinClassNames('flex-1 gap-3 wide:gap-4', widthClassName)}>{children}</View>
        </View>
      ) : (
        // In the wide layout the footer follows short content instead of staying at the window's edge.
        <View className={isWide && footer ? 'shrink' : 'flex-1'}>
          <ScrollingContent refresh={refresh} footerHeight={footerHeight}>
            <View
              className={joinClassNames('grow gap-3 wide:gap-4', widthClassName)}
              style={{ paddingBottom: contentInset + (floatingButton ? layout.floatingButtonClearance : 0) }}
            >
              {children}
            </View>
          </ScrollingContent>
        </View>
      )}
      {floatingButton ? (
        <View
          className="absolute right-4"
          style={{ bottom: (footer ? footerHeight : bottomInset) + layout.pagePadding }}
        >
          {floatingButton}
        </View>
      ) : null}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className={isWide ? 'px-8 pt-2' : 'border-t border-divider bg-card px-4 pt-3'}
            style={{ paddingBottom: bottomInset + layout.pagePadding }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View className={joinClassNames('gap-3', widthClassName)}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
