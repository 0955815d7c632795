import { ITEM_ROUTES, useAppNavigation } from '../navigation/routes';
import { course } from '../services/course';

/** Returns a function that opens a course item above the current screen. */
export function useOpenItem(): (itemId: string) => void {
  const navigation = useAppNavigation();
  return itemId => {
    const item = course.findItem(itemId);
    // The focus check drops the second tap of a double tap.
    if (item && navigation.isFocused()) navigation.push(ITEM_ROUTES[item.kind], { itemId });
  };
}
