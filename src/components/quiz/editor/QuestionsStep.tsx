import { useRef } from 'react';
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
import { Card } from '../../common/Card';
import { IconNote } from '../../common/IconNote';
import { ScrollBody } from '../../layout/ScrollBody';
import { AnswerKeyFields } from './AnswerKeyFields';
import { CollapsedQuestion } from './CollapsedQuestion';
import { QuestionFields } from './QuestionFields';
import { QuestionToolbar } from './QuestionToolbar';
import { SplitRow } from '../../layout/SplitRow';

/** Keeps the collapsed question above the expanded one in view. */
const PREVIOUS_ROW_INSET = 96;

/** Only the expanded question has mounted fields, so a keystroke renders no other question. */
export function QuestionsStep({
  editor: { form, hasAttempts, expandedIndex, setExpandedIndex },
}: {
  editor: QuizEditor;
}) {
  const { t } = useTranslation();
  const questions = useFieldArray({ control: form.control, name: 'questions' });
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
      {questions.fields.map(({ id }, index) => {
        const { type, prompt, points } = form.getValues(`questions.${index}`);
        return index === expandedIndex ? (
          <Card
            key={`${id}.${index}`}
            onLayout={event => scrollToExpanded(event.nativeEvent.layout.y)}
          >
            <SplitRow>
              <AppText variant="heading" role="heading">
                {t('quiz.questionNumber', { number: index + 1 })}
              </AppText>
              {!hasAttempts && (
                <QuestionToolbar
                  form={form}
                  questions={questions}
                  index={index}
                  onExpand={setExpandedIndex}
                />
              )}
            </SplitRow>
            {hasAttempts ? (
              <AnswerKeyFields form={form} index={index} />
            ) : (
              <QuestionFields form={form} index={index} />
            )}
          </Card>
        ) : (
          <CollapsedQuestion
            key={id}
            index={index}
            type={type}
            prompt={prompt}
            points={points}
            onExpand={setExpandedIndex}
          />
        );
      })}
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
    </ScrollBody>
  );
}
