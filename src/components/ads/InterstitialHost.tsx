import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import type { Creative } from '../../../core/api/ads';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { AdLabel } from './AdLabel';

interface Interstitial {
  creative: Creative;
  onClose: () => void;
  /** Called after `onClose`. */
  onAction: () => void;
}

const useInterstitialStore = create<{ interstitial: Interstitial | null }>(() => ({
  interstitial: null,
}));

export function openInterstitial(interstitial: Interstitial): void {
  useInterstitialStore.setState({ interstitial });
}

function closeInterstitial(): void {
  const { interstitial } = useInterstitialStore.getState();
  useInterstitialStore.setState({ interstitial: null });
  interstitial?.onClose();
}

export function InterstitialHost() {
  const interstitial = useInterstitialStore(state => state.interstitial);
  if (!interstitial) return null;
  const { creative, onAction } = interstitial;
  return (
    <Overlay label="Ad" onClose={closeInterstitial} className="justify-center px-4">
      <View className="mb-12 w-full max-w-dialog shrink rounded-dialog border border-control bg-card">
        <View className="flex-row items-center justify-between pl-5 pr-2 pt-2">
          <AdLabel />
          <IconButton icon="x" label="Close ad" onPress={closeInterstitial} />
        </View>
        <ScrollView contentContainerClassName="gap-2 px-5 pb-5">
          <View className="items-center gap-2 pb-6 pt-4">
            <IconCircle icon="sparkle" tone="violet" size={72} />
            <Text role="heading" variant="display" className="mt-2 text-center">
              {creative.title}
            </Text>
            <Text color="body" className="text-center">
              {creative.text}
            </Text>
          </View>
          <Button
            label={creative.actionLabel}
            onPress={() => {
              closeInterstitial();
              onAction();
            }}
          />
          <Button label="No thanks" tone="plain" size="small" onPress={closeInterstitial} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
