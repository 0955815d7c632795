import { useState } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { formatAddress } from '../../../core/browser/addresses';
import { useTheme } from '../../theme/theme';
import { fontFamilies } from '../../theme/tokens';
import { WindowDots } from '../code/CodeWindow';
import { useDelayedFlag } from '../editor/useDelayedFlag';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { MAX_COMPACT_FONT_SCALE } from '../ui/Text';
import { VERBATIM_INPUT_PROPS } from '../ui/TextField';
import type { Visit } from './useVisit';

const SPINNER_DELAY_MS = 300;
const ICON_SIZE = 19;

function AddressField({
  address,
  onSubmit,
}: {
  address: string;
  onSubmit: (text: string) => void;
}) {
  const { scheme } = useTheme();
  /** Null while the field shows `address`. */
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <View className="flex-1">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-md bg-card" />
      <TextInput
        aria-label="Address"
        inputMode="url"
        enterKeyHint="go"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        value={typedText ?? address}
        onChangeText={setTypedText}
        onBlur={() => setTypedText(null)}
        onSubmitEditing={event => onSubmit(event.nativeEvent.text)}
        className="relative h-11 rounded-lg px-2.5 py-0 text-body"
        style={{ fontFamily: fontFamilies.regular, fontSize: 14 }}
        {...VERBATIM_INPUT_PROPS}
      />
    </View>
  );
}

function ReloadButton({ visit }: { visit: Visit }) {
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSlow = useDelayedFlag(visit.isLoading, SPINNER_DELAY_MS);
  const method = visit.history.at(-1)?.exchange.request.method ?? 'GET';

  function reloadPage(): void {
    setIsConfirming(false);
    void visit.controller.reloadPage();
  }

  if (isSlow) {
    return (
      <View className="h-11 w-11 items-center justify-center">
        <ActivityIndicator accessibilityLabel="Loading" size="small" color={colors.accent} />
      </View>
    );
  }
  return (
    <>
      <IconButton
        icon="arrowClockwise"
        label="Reload"
        size={ICON_SIZE}
        onPress={method === 'GET' ? reloadPage : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Send it again?"
          message={`This page came from a ${method} request. Reloading repeats it, along with anything it changed.`}
          actions={[{ label: 'Send again', onPress: reloadPage }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function Toolbar({ visit, onCompose }: { visit: Visit; onCompose: () => void }) {
  const { controller, history } = visit;
  const entry = history.at(-1);
  const address = formatAddress({
    path: entry?.exchange.request.path ?? '/',
    fragment: entry?.fragment ?? null,
  });
  return (
    <>
      {history.length > 1 ? (
        <IconButton
          icon="arrowLeft"
          label="Previous page"
          size={ICON_SIZE}
          onPress={() => controller.goBack()}
        />
      ) : (
        <View className="px-3">
          <WindowDots />
        </View>
      )}
      <AddressField address={address} onSubmit={text => void controller.openAddress(text)} />
      <ReloadButton visit={visit} />
      <IconButton
        icon="paperPlaneTilt"
        label="Compose a request"
        size={ICON_SIZE}
        onPress={onCompose}
      />
    </>
  );
}
