import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Stacked above the cancel button. */
  actions: Pick<ButtonProps, 'label' | 'onPress' | 'tone' | 'loading' | 'disabled'>[];
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
  children,
}: DialogProps) {
  return (
    <Overlay label={title} onClose={onClose} className="justify-center px-4">
      <View className="mb-4 w-full max-w-dialog shrink rounded-dialog border border-control bg-card">
        <ScrollView contentContainerClassName="gap-3 p-5" keyboardShouldPersistTaps="handled">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="body">{message}</Text> : null}
          {children}
          <View className="mt-1 gap-2">
            {actions.map(action => (
              <Button key={action.label} size="small" {...action} />
            ))}
            <Button
              label={cancelLabel}
              tone="secondary"
              size="small"
              disabled={actions.some(action => action.loading)}
              onPress={onClose}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
