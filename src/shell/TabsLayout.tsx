import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../hooks/useIsLandscape';
import { useStoreValue } from '../hooks/useStoreValue';
import { isDatabaseUnavailable } from '../store/storageState';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const hasDatabaseFailed = useStoreValue('storage', isDatabaseUnavailable);
  useEffect(() => {
    if (hasDatabaseFailed) router.navigate('/saved-data');
  }, [hasDatabaseFailed]);

  // The tab bar already covers the safe area on its own edge.
  const screenInsets = { ...insets, [isLandscape ? 'left' : 'bottom']: 0 };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
