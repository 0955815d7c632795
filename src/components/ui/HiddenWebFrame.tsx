import { View } from 'react-native';
import { useDevice } from '../../services/device';
import type { WebFrameProps } from '../../services/webFrame';

/** Runs a page that has no user interface in a 1-point frame that ignores touches. */
export function HiddenWebFrame(props: WebFrameProps) {
  const { WebFrame } = useDevice();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-0 top-0 h-px w-px overflow-hidden"
    >
      <WebFrame {...props} />
    </View>
  );
}
