import { useTranslation } from 'react-i18next';

import type {
  QuizAnswerInput,
  QuizQuestion,
} from '../../../services/generated';
import { isAnswered } from '../../../services/quiz/answers';
import { Card, RowGroup } from '../../common/Card';
import { CardHeader } from '../../common/CardHeader';
import { IconBox } from '../../common/IconBox';
import { ListRow } from '../../common/ListRow';
import { Section } from '../../layout/Section';
import { QuestionGrid } from './QuestionGrid';

interface SubmitReviewProps {
  questions: QuizQuestion[];
  answers: QuizAnswerInput[];
  onSelect: (index: number) => void;
}

export function SubmitReview({
  questions,
  answers,
  onSelect,
}: SubmitReviewProps) {
  const { t } = useTranslation();
  const unansweredIndexes = answers.flatMap((answer, index) =>
    isAnswered(answer) ? [] : index,
  );
  return (
    <>
      <Card>
        <CardHeader
          title={t('quiz.take.reviewTitle')}
          subtitle={t('quiz.take.reviewHint')}
        />
        <QuestionGrid answers={answers} onSelect={onSelect} />
      </Card>
      {unansweredIndexes.length > 0 && (
        <Section title={t('quiz.take.unanswered')}>
          <RowGroup>
            {unansweredIndexes.map(index => (
              <ListRow
                key={index}
                title={t('quiz.questionNumber', { number: index + 1 })}
                subtitle={questions[index]?.prompt}
                leading={<IconBox icon="help" tone="warning" />}
                onPress={() => onSelect(index)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
