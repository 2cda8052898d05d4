import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { QueryState } from '../../hooks/useCachedQuery';
import { GUTTER, TAB_BAR_HEIGHT, useTheme } from '../../theme';
import { FooterHeightContext } from './Screen';

/**
 * Returns the props of a screen's scroll view: padding that clears the tab bar and the home
 * indicator, and pull to refresh. It also refreshes `queries` each time the screen regains focus.
 */
export const useScreenScroll = (queries: QueryState[]) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasFooter = useContext(FooterHeightContext) > 0;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleFocus = useEffectEvent(() =>
    queries.filter(query => !query.isFetching).forEach(query => query.refetch()),
  );
  useEffect(() => navigation?.addListener('focus', () => handleFocus()), [navigation]);

  const handlePull = async () => {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  };

  const bottomInset = (hasFooter ? 0 : insets.bottom) + (hasTabBar ? TAB_BAR_HEIGHT + 8 : 0);
  return {
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingTop: 2,
      paddingBottom: bottomInset + GUTTER,
    },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl:
      queries.length > 0 ? (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handlePull}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      ) : undefined,
  } satisfies ScrollViewProps;
};
