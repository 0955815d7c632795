import { Linking } from 'react-native';
import { IN_APP_LINKS, type InAppLink } from '../../../core/api/ads';
import { useAppNavigation } from '../../navigation/routes';
import { showToast } from '../ui/Toast';

/** Returns a function that opens a creative's link: a screen, or an https page in the browser. */
export function useOpenAdLink(): (link: string) => void {
  const navigation = useAppNavigation();
  const inAppActions: Record<InAppLink, () => void> = {
    'trunkline://premium': () => navigation.navigate('Premium'),
    'trunkline://search': () => navigation.navigate('Search'),
    'trunkline://editor': () => navigation.popTo('Tabs', { screen: 'Editor' }),
    'trunkline://journey': () => navigation.popTo('Tabs', { screen: 'Journey' }),
  };
  return link => {
    const inAppLink = IN_APP_LINKS.find(candidate => candidate === link);
    if (inAppLink) inAppActions[inAppLink]();
    else Linking.openURL(link).catch(() => showToast('That link couldn’t be opened.'));
  };
}
