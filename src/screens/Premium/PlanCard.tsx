import { View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { Product } from '../../services/billing';

const BENEFITS = [
  'No banners on your path or in a unit',
  'No ad after a quiz',
  'Ad-free on every device with your store account',
];

function ProductSummary({ product }: { product: Product }) {
  return (
    <View className="gap-1 border-b border-divider p-4">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          {product.title}
        </Text>
        <Badge text="Pay once" />
      </View>
      <Text variant="hero">{product.price}</Text>
      <Text variant="label" color="muted">
        {product.description}
      </Text>
    </View>
  );
}

function ProductSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the price"
      className="gap-3 border-b border-divider px-4 py-5"
    >
      <View className="h-4 w-40 rounded-sm bg-raised" />
      <View className="h-7 w-20 rounded-sm bg-raised" />
      <View className="h-3.5 w-48 rounded-sm bg-raised" />
    </View>
  );
}

export function PlanCard({ product, isLoading }: { product?: Product; isLoading: boolean }) {
  return (
    <Card border={product ? 'accent' : 'divider'}>
      {isLoading && <ProductSkeleton />}
      {product && <ProductSummary product={product} />}
      <View className="gap-2.5 p-4">
        {BENEFITS.map(benefit => (
          <View key={benefit} className="flex-row gap-2.5">
            <Icon name="checkCircle" color="accent" weight="fill" />
            <Text variant="label" color="body" className="flex-1">
              {benefit}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
