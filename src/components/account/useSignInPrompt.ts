import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useSessionStatus } from '../../state/account/session';
import { useLearnerStore } from '../../state/learnerStore';

/**
 * Opens sign-in once after the session expires, as soon as the calling screen is focused.
 * The tabs call it, so a lesson or a quiz is never interrupted.
 */
export function useSignInPrompt(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isExpired = useSessionStatus() === 'expired';
  const hasSeenPrompt = useLearnerStore(state => state.hasSeenSignInPrompt);

  useEffect(() => {
    if (isFocused && isExpired && !hasSeenPrompt) navigation.navigate('SignIn');
  }, [isFocused, isExpired, hasSeenPrompt, navigation]);
}
