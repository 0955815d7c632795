import { View } from 'react-native';
import { formatNumber } from '../../../core/format';
import { useCountUp } from '../../animations/useCountUp';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { Text } from '../../components/ui/Text';
import { useLevelProgress } from '../../state/progressHooks';

/** Its own component, so that each frame of the count renders only this text. */
function XpCounter({ xp }: { xp: number }) {
  return (
    <Text font="bold" color="warning">
      {formatNumber(useCountUp(xp))} XP
    </Text>
  );
}

export function LevelCard() {
  const { xp, level, xpToNextLevel, fraction } = useLevelProgress();
  const percent = fraction * 100;
  return (
    <Card className="flex-row items-center gap-3.5 p-3.5">
      <View aria-hidden>
        <ProgressRing percent={percent} size={72}>
          <View className="h-14 w-14 items-center justify-center rounded-full bg-primary">
            <Text variant="hero" color="onPrimary" maxFontSizeMultiplier={1}>
              {level}
            </Text>
          </View>
        </ProgressRing>
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title">Level {level}</Text>
          <XpCounter xp={xp} />
        </View>
        <ProgressBar
          percent={percent}
          label={`Progress to level ${level + 1}`}
          color="gold"
          height={10}
        />
        <Text variant="caption" color="muted">
          {formatNumber(xpToNextLevel)} XP to level {level + 1}
        </Text>
      </View>
    </Card>
  );
}
