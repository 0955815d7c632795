import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../navigation/routes';

/**
 * While `onBack` is given, Android's Back calls it and iOS's back swipe is off.
 * It intercepts `goBack()`, so the screen closes itself with `pop()`.
 */
export function useBackOverride(onBack: (() => void) | undefined): void {
  const navigation = useAppNavigation();
  const isEnabled = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return;
    navigation.setOptions({ gestureEnabled: false });
    const unsubscribe = navigation.addListener('beforeRemove', event => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      handleBack();
    });
    return () => {
      unsubscribe();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation, isEnabled]);
}
