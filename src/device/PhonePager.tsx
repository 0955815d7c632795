import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../services/device';

export function PhonePager({ pageIndex, onPageChange, pages }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(pageIndex);
  useEffect(() => pager.current?.setPage(pageIndex), [pageIndex]);
  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      keyboardDismissMode="on-drag"
      onPageSelected={event => onPageChange(event.nativeEvent.position)}
      style={styles.pager}
    >
      {pages.map((page, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== pageIndex}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
