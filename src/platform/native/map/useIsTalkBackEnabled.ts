import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Always false on iOS. */
export function useIsTalkBackEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then((isInitiallyEnabled) => {
      if (isInitiallyEnabled) setIsEnabled(true);
    });
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
