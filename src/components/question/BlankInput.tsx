import { useMemo } from 'react';
import { View } from 'react-native';
import type { BlankQuestion } from '../../../core/course/types';
import { gradeBlanks } from '../../../core/grading/gradeBlanks';
import { VerdictMotion } from '../../animations/VerdictMotion';
import { CodeScroll, CodeWindow, TextSection } from '../code/CodeWindow';
import { InputSections } from '../code/InputSections';
import { preserveSpaces } from '../code/preserveSpaces';
import { Text } from '../ui/Text';
import { buildBlankLines } from './blankLines';
import { BlankSlot } from './BlankSlot';
import { ChipTray } from './ChipTray';
import type { AnswerInputProps } from './types';

export function BlankInput({
  question,
  options,
  answers,
  onChange,
  verdict,
}: AnswerInputProps<BlankQuestion>) {
  const lines = useMemo(() => buildBlankLines(question), [question]);
  const values = question.acceptedAnswers.map((_, index) => answers[index] ?? '');
  const blankResults = verdict === 'incorrect' ? gradeBlanks(question, values) : [];
  const isSolved = verdict === 'correct';

  function setBlank(blankIndex: number, text: string) {
    onChange(values.map((value, index) => (index === blankIndex ? text : value)));
  }

  /** Fills the first empty blank, or else replaces the first wrong one, or else the last. */
  function insertChip(chip: string) {
    const candidates = [values.indexOf(''), blankResults.indexOf(false)];
    setBlank(candidates.find(index => index >= 0) ?? values.length - 1, chip);
  }

  return (
    <>
      <VerdictMotion verdict={verdict}>
        <CodeWindow>
          <CodeScroll>
            <View>
              {lines.map((parts, lineIndex) => (
                <View key={lineIndex} className="min-h-[21px] flex-row items-center">
                  {parts.map((part, partIndex) =>
                    'blankIndex' in part ? (
                      <BlankSlot
                        key={partIndex}
                        blankIndex={part.blankIndex}
                        value={values[part.blankIndex] ?? ''}
                        isTyped={options.length === 0}
                        isIncorrect={blankResults[part.blankIndex] === false}
                        disabled={isSolved}
                        onChange={text => setBlank(part.blankIndex, text)}
                      />
                    ) : (
                      <Text key={partIndex} variant="code" style={{ color: part.color }}>
                        {preserveSpaces(part.text)}
                      </Text>
                    ),
                  )}
                </View>
              ))}
            </View>
          </CodeScroll>
          <InputSections stdin={question.stdin} workspace={question.workspace} />
          {question.expectedOutput !== '' && (
            <TextSection
              label={isSolved ? 'OUTPUT' : 'SHOULD PRINT'}
              text={question.expectedOutput}
            />
          )}
        </CodeWindow>
      </VerdictMotion>
      <ChipTray
        question={question}
        chips={options}
        answers={values}
        disabled={isSolved}
        onSelect={insertChip}
      />
    </>
  );
}
