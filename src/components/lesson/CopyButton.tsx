import { useDevice } from '../../services/device';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/Toast';

export function CopyButton({ code }: { code: string }) {
  const { clipboard } = useDevice();
  function copyCode() {
    clipboard.setString(code);
    showToast('Code copied');
  }
  return (
    <IconButton icon="copy" label="Copy code" color="codeMuted" size={18} onPress={copyCode} />
  );
}
