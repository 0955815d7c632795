import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { CodeExercise } from './CodeExercise';
import { QuestionExercise } from './QuestionExercise';

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>) {
  const exercise = course.getItem(route.params.itemId, 'exercise');
  const [question] = course.getQuestions(exercise.id);
  if (!question) throw new Error(`Exercise "${exercise.id}" has no question.`);
  return question.type === 'code' ? (
    <CodeExercise exercise={exercise} question={question} />
  ) : (
    <QuestionExercise exercise={exercise} question={question} />
  );
}
