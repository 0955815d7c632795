import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../core/format';
import { FadeIn } from '../../animations/FadeIn';
import { useCountUp } from '../../animations/useCountUp';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconCircle } from '../ui/IconCircle';
import type { IconName } from '../ui/icons';
import { ScreenScroll } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Sunburst } from './Sunburst';

/** The artwork takes the height that the text and the statistics leave, within these bounds. */
const ARTWORK_SIZE = { min: 120, max: 280 };
const TEXT_HEIGHT = 250;

export interface Statistic {
  label: string;
  value: number;
  prefix?: string;
  suffix?: string;
}

function StatisticCard({
  statistic,
  background,
}: {
  statistic: Statistic;
  background: 'amber' | 'primary';
}) {
  const { label, value, prefix = '', suffix = '' } = statistic;
  const count = useCountUp(value);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${prefix}${value}${suffix}`}
      className={`flex-1 rounded-xl p-0.5 ${background === 'amber' ? 'bg-amber' : 'bg-primary'}`}
    >
      <Text variant="caption" font="bold" color="onPrimary" className="py-1 text-center">
        {label}
      </Text>
      <View className="grow items-center justify-center rounded-[14px] bg-card py-3.5">
        <Text variant="display" color={background === 'amber' ? 'warning' : 'accent'}>
          {prefix + formatNumber(count) + suffix}
        </Text>
      </View>
    </View>
  );
}

interface ResultViewProps {
  icon: IconName;
  isSuccess: boolean;
  title: string;
  message: string;
  statistics: [Statistic, Statistic];
}

/** The body of a quiz's score or a celebration. */
export function ResultView({ icon, isSuccess, title, message, statistics }: ResultViewProps) {
  useAnnouncement(`${title}. ${message}`);
  const [height, setHeight] = useState(0);
  const size = Math.max(ARTWORK_SIZE.min, Math.min(ARTWORK_SIZE.max, height - TEXT_HEIGHT));
  return (
    <View className="flex-1" onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <ScreenScroll className="justify-center gap-4">
        {isSuccess ? (
          <Sunburst icon={icon} size={size} />
        ) : (
          <View className="items-center">
            <IconCircle icon={icon} tone="warning" size={ARTWORK_SIZE.min} />
          </View>
        )}
        <FadeIn index={1}>
          <Text role="heading" variant="hero" className="text-center">
            {title}
          </Text>
          <Text color="body" className="mt-1 text-center">
            {message}
          </Text>
        </FadeIn>
        <FadeIn index={2}>
          <View className="flex-row gap-3">
            <StatisticCard statistic={statistics[0]} background="amber" />
            <StatisticCard statistic={statistics[1]} background="primary" />
          </View>
        </FadeIn>
      </ScreenScroll>
    </View>
  );
}
