import { View } from 'react-native';

interface ProgressSegmentsProps {
  /** 0-based; this segment and those before it are filled. */
  currentIndex: number;
  count: number;
  tone?: 'accent' | 'info';
}

export function ProgressSegments({ currentIndex, count, tone = 'accent' }: ProgressSegmentsProps) {
  const fill = tone === 'accent' ? 'bg-accent' : 'bg-info';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${count}`}
      className="w-full max-w-content flex-row gap-1 self-center px-4 pt-2"
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`h-[3px] flex-1 rounded-full ${index <= currentIndex ? fill : 'bg-control'}`}
        />
      ))}
    </View>
  );
}
