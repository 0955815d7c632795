import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { showToast } from '../../components/ui/Toast';
import { useDevice } from '../../services/device';
import type { PdfFile } from '../../services/documents';

type PdfAction = 'open' | 'share' | 'save';

/** `file` is undefined while the PDF is being built. */
export function PdfActions({ file }: { file: PdfFile | undefined }) {
  const { documents } = useDevice();
  const mutation = useMutation({
    mutationFn: async (action: PdfAction) => file && documents[action](file),
    onSuccess: outcome => {
      if (outcome === 'saved_to_files') showToast('Saved to Files');
      if (outcome === 'saved_to_downloads') showToast('Saved to Downloads');
    },
  });

  function getActionProps(action: PdfAction) {
    return {
      disabled: !file,
      loading: mutation.isPending && mutation.variables === action,
      onPress: () => mutation.mutate(action),
    };
  }

  return (
    <>
      {mutation.data === 'no_viewer' && (
        <Notice
          tone="info"
          message="This phone has no app that opens PDFs. You can still share or save it."
        />
      )}
      {mutation.isError && (
        <Notice
          tone="error"
          message={`We could not ${mutation.variables} the PDF. Check that the phone has free space, then try again.`}
        />
      )}
      <Button label="Open PDF" icon="filePdf" {...getActionProps('open')} />
      <View className="flex-row gap-2.5">
        <Button
          label="Share"
          icon="shareNetwork"
          tone="secondary"
          className="flex-1"
          {...getActionProps('share')}
        />
        <Button
          label="Save"
          icon="downloadSimple"
          tone="secondary"
          className="flex-1"
          {...getActionProps('save')}
        />
      </View>
    </>
  );
}
