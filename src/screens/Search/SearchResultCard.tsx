import { Text as Span } from 'react-native';
import type { SearchResult } from '../../../core/search/lessonIndex';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';
import { course } from '../../services/course';

export function SearchResultCard({ result }: { result: SearchResult }) {
  const navigation = useAppNavigation();
  const { lesson, line, isCode, matchStart, matchEnd, blockIndex } = result;
  const unit = course.getUnit(lesson.unitId);
  return (
    <Card
      label={`${lesson.title}, ${unit.title}: ${line}`}
      onPress={() => navigation.navigate('Lesson', { itemId: lesson.id, blockIndex })}
      className="gap-0.5 px-3.5 py-3"
    >
      <Text variant="overline" color="muted">
        {unit.order}.{lesson.lessonNumber} · {unit.title}
      </Text>
      <Text variant="heading">{lesson.title}</Text>
      <Text variant={isCode ? 'code' : 'label'} color="body" numberOfLines={3}>
        {line.slice(0, matchStart)}
        <Span className="bg-warning-tint text-warning underline">
          {line.slice(matchStart, matchEnd)}
        </Span>
        {line.slice(matchEnd)}
      </Text>
    </Card>
  );
}
