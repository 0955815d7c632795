import { Children, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

/** A captioned, bordered group with a divider between its children. */
export function ListGroup({ caption, children }: { caption?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {caption ? (
        <Text role="heading" variant="overline" color="muted" className="px-1">
          {caption}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-lg border border-divider bg-card">
        {rows.map((row, index) => (
          <View key={row.key} className={`border-divider ${index > 0 ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

interface ListRowProps {
  label: string;
  /** A second line under the label. */
  detail?: string;
  /** Dim text at the trailing edge. */
  value?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** A trailing control, in place of the chevron. */
  children?: ReactNode;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2';

export function ListRow({
  label,
  detail,
  value,
  icon,
  isDestructive,
  onPress,
  disabled,
  children,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'muted'} />}
      <View className="flex-1">
        <Text color={isDestructive ? 'error' : 'strong'}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" color="muted" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      ) : null}
      {children ?? (onPress && <Icon name="caretRight" size={16} />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-raised`}
    >
      {content}
    </Pressable>
  );
}
