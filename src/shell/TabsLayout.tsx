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

  // The tab bar already covers the safe area on its own edge. In landscape, Android's status bar
  // would span the rail, the imagery and a panel, so all screens start under it.
  const screenInsets = isLandscape ? { ...insets, left: 0, top: 0 } : { ...insets, bottom: 0 };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isLandscape ? 'left' : 'bottom',
        sceneStyle: isLandscape && { paddingTop: insets.top },
      }}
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
