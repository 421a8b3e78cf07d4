import { useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { QuizEditor } from '../../../hooks/useQuizEditor';
import {
  createBlankQuestion,
  MAX_QUESTION_COUNT,
} from '../../../services/quiz/quizForm';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Card, RowGroup } from '../../common/Card';
import { IconNote } from '../../common/IconNote';
import { Sheet } from '../../common/Sheet';
import { TextButton } from '../../common/TextButton';
import { ScrollBody } from '../../layout/ScrollBody';
import { SplitRow } from '../../layout/SplitRow';
import { AnswerKeyFields } from './AnswerKeyFields';
import { CollapsedQuestion } from './CollapsedQuestion';
import { QuestionFields } from './QuestionFields';
import { QuestionToolbar } from './QuestionToolbar';

/** Keeps the collapsed question above the expanded one in view. */
const PREVIOUS_ROW_INSET = 96;
/** The collapsed questions on each side of the expanded one. A keystroke's layout cost grows with them. */
const NEIGHBOUR_COUNT = 4;

/** Only the expanded question has mounted fields, so a keystroke renders no other question. */
export function QuestionsStep({
  editor: { form, hasAttempts, expandedIndex, setExpandedIndex },
}: {
  editor: QuizEditor;
}) {
  const { t } = useTranslation();
  const questions = useFieldArray({ control: form.control, name: 'questions' });
  const [isListOpen, setIsListOpen] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const expandedOffset = useRef<number>(undefined);

  /** Scrolls when the expanded card moves, and not when it only grows. */
  function scrollToExpanded(offset: number) {
    if (offset !== expandedOffset.current) {
      expandedOffset.current = offset;
      scrollView.current?.scrollTo({
        y: expandedIndex === 0 ? 0 : Math.max(0, offset - PREVIOUS_ROW_INSET),
      });
    }
  }

  function addQuestion() {
    questions.append(createBlankQuestion(), {
      focusName: `questions.${questions.fields.length}.prompt`,
    });
    setExpandedIndex(questions.fields.length);
  }

  function expandQuestion(index: number) {
    setIsListOpen(false);
    setExpandedIndex(index);
  }

  function renderCollapsed(startIndex: number, endIndex: number) {
    const rows = questions.fields
      .slice(startIndex, endIndex)
      .map(({ id }, offset) => {
        const index = startIndex + offset;
        return (
          <CollapsedQuestion
            key={id}
            index={index}
            question={form.getValues(`questions.${index}`)}
            onExpand={expandQuestion}
          />
        );
      });
    return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
  }

  const windowStart = Math.max(0, expandedIndex - NEIGHBOUR_COUNT);
  const windowEnd = expandedIndex + NEIGHBOUR_COUNT + 1;
  const listButton = (
    <TextButton
      icon="format-list-numbered"
      label={t('quiz.allQuestions')}
      onPress={() => setIsListOpen(true)}
    />
  );
  const Fields = hasAttempts ? AnswerKeyFields : QuestionFields;
  return (
    <ScrollBody ref={scrollView}>
      {hasAttempts && (
        <Banner
          isInset
          tone="info"
          icon="lock-outline"
          title={t('quiz.editor.fixedTitle')}
          message={t('quiz.editor.fixedMessage')}
        />
      )}
      {windowStart > 0 && listButton}
      {renderCollapsed(windowStart, expandedIndex)}
      <Card
        key={`${questions.fields[expandedIndex]?.id}/${expandedIndex}`}
        onLayout={event => scrollToExpanded(event.nativeEvent.layout.y)}
      >
        <SplitRow>
          <AppText variant="heading" role="heading">
            {t('quiz.questionNumber', { number: expandedIndex + 1 })}
          </AppText>
          {!hasAttempts && (
            <QuestionToolbar
              form={form}
              questions={questions}
              index={expandedIndex}
              onExpand={setExpandedIndex}
            />
          )}
        </SplitRow>
        <Fields form={form} index={expandedIndex} />
      </Card>
      {renderCollapsed(expandedIndex + 1, windowEnd)}
      {windowEnd < questions.fields.length && listButton}
      {!hasAttempts &&
        (questions.fields.length < MAX_QUESTION_COUNT ? (
          <Button
            variant="secondary"
            icon="plus"
            label={t('quiz.editor.addQuestion')}
            onPress={addQuestion}
          />
        ) : (
          <IconNote
            icon="information-outline"
            text={t('quiz.editor.questionLimit', { limit: MAX_QUESTION_COUNT })}
          />
        ))}
      {isListOpen && (
        <Sheet
          title={t('quiz.allQuestions')}
          onClose={() => setIsListOpen(false)}
        >
          {renderCollapsed(0, questions.fields.length)}
        </Sheet>
      )}
    </ScrollBody>
  );
}
