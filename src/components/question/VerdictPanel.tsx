import { ScrollView, View } from 'react-native';
import { FadeIn } from '../../animations/FadeIn';
import type { Verdict } from '../../animations/VerdictMotion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Markdown } from '../markdown/Markdown';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const VERDICTS = {
  correct: { title: 'Correct', icon: 'checkCircle', color: 'accent' },
  incorrect: { title: 'Incorrect', icon: 'xCircle', color: 'error' },
} as const;

export function VerdictHeading({ verdict, xpEarned = 0 }: { verdict: Verdict; xpEarned?: number }) {
  const { title, icon, color } = VERDICTS[verdict];
  useAnnouncement(xpEarned > 0 ? `${title}. You earned ${xpEarned} XP.` : title);
  return (
    <View role="alert" className="flex-row items-center gap-2">
      <Icon name={icon} size={24} color={color} weight="fill" />
      <Text variant="title" color={color} className="flex-1">
        {title}
      </Text>
      {xpEarned > 0 && <Badge tone="warning" text={`+${xpEarned} XP`} />}
    </View>
  );
}

/** `feedback` is Markdown. */
export function VerdictPanel({
  verdict,
  xpEarned,
  feedback,
}: {
  verdict: Verdict;
  xpEarned?: number;
  feedback: string;
}) {
  return (
    <FadeIn>
      <VerdictHeading verdict={verdict} xpEarned={xpEarned} />
      <ScrollView tabIndex={0} persistentScrollbar className="mt-2 max-h-40">
        <Markdown text={feedback} variant="label" />
      </ScrollView>
    </FadeIn>
  );
}
