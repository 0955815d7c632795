import { View } from 'react-native';
import type { PagerProps } from '../../src/services/device';

export function BrowserPager({ pageIndex, pages }: PagerProps) {
  return (
    <View key={pageIndex} className="flex-1">
      {pages[pageIndex]}
    </View>
  );
}
