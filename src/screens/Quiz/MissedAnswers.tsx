import { View } from 'react-native';
import type { QuizAnswerResult, QuizQuestion } from '../../../core/grading/quiz';
import { Markdown } from '../../components/markdown/Markdown';
import { getOptionFeedback } from '../../components/question/optionFeedback';
import { OptionLabel } from '../../components/question/OptionLabel';
import { Prompt } from '../../components/question/Prompt';
import { QuestionCode } from '../../components/question/QuestionCode';
import { ScreenScroll } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { tones } from '../../components/ui/tones';
import { course } from '../../services/course';

interface AnswerBoxProps {
  label: string;
  tone: 'error' | 'accent';
  question: QuizQuestion;
  answers: string[];
  comment: string;
}

function AnswerBox({ label, tone, question, answers, comment }: AnswerBoxProps) {
  return (
    <View className={`gap-1 rounded-lg p-3 ${tones[tone].background}`}>
      <Text variant="overline" color={tone}>
        {label}
      </Text>
      {answers.map((answer, index) =>
        question.type === 'choice' ? (
          <OptionLabel key={index} question={question} option={answer} />
        ) : (
          <Text key={index} variant="label" font="mono">
            {answer}
          </Text>
        ),
      )}
      {comment !== '' && <Markdown text={comment} variant="label" />}
    </View>
  );
}

function MissedAnswer({ result: { question, answers } }: { result: QuizAnswerResult }) {
  const correctAnswers =
    question.type === 'choice'
      ? [question.answer]
      : question.acceptedAnswers.flatMap(spellings => spellings.slice(0, 1));
  const lesson = course.findItem(question.lessonId ?? '');
  return (
    <View className="gap-2.5">
      <Prompt prompt={question.prompt} />
      <QuestionCode question={question} />
      <AnswerBox
        label="Your answer"
        tone="error"
        question={question}
        answers={answers}
        comment={getOptionFeedback(question, answers)}
      />
      <AnswerBox
        label="Right answer"
        tone="accent"
        question={question}
        answers={correctAnswers}
        comment={question.explanation}
      />
      {lesson && (
        <Markdown
          text={`From the lesson [${lesson.title}](lesson:${lesson.id}).`}
          variant="label"
        />
      )}
    </View>
  );
}

export function MissedAnswers({ results }: { results: QuizAnswerResult[] }) {
  return (
    <ScreenScroll className="gap-8">
      {results.map(result => (
        <MissedAnswer key={result.question.id} result={result} />
      ))}
    </ScreenScroll>
  );
}
