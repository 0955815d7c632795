import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import type { IconName } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import type { ColorName } from '../../theme/tokens';

interface StatCardProps {
  icon: IconName;
  iconColor: ColorName;
  value: string;
  label: string;
}

export function StatCard({ icon, iconColor, value, label }: StatCardProps) {
  return (
    <Card className="flex-1 flex-row items-center gap-2.5 p-3.5">
      <Icon name={icon} size={28} color={iconColor} weight="fill" />
      <View accessible className="flex-1">
        <Text variant="title">{value}</Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}
