import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { QuizAnswerInput } from '../../../services/generated';
import { vLongText } from '../../../services/generated/valibot.gen';
import { AppText } from '../../common/AppText';
import { RowGroup } from '../../common/Card';
import { TextField } from '../../common/TextField';
import { OptionPicker } from '../OptionPicker';
import { QuestionBlock, type QuestionProps } from '../QuestionBlock';

interface AnswerInputProps extends QuestionProps {
  answer: QuizAnswerInput;
  onChange: (answer: QuizAnswerInput) => void;
}

export function AnswerInput({
  question,
  index,
  answer,
  onChange,
}: AnswerInputProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <QuestionBlock question={question} index={index}>
        {question.type === 'free' ? (
          <TextField
            multiline
            label={t('quiz.take.yourAnswer')}
            value={answer.text}
            error={v.safeParse(vLongText, answer.text).issues?.[0].message}
            onChangeText={text => onChange({ ...answer, text })}
          />
        ) : (
          <>
            <AppText variant="caption" color="textMuted">
              {t(`quiz.take.hints.${question.type}`)}
            </AppText>
            <OptionPicker
              type={question.type}
              options={question.options}
              tone="primary"
              selectedIndexes={answer.selectedOptions}
              onChange={selectedOptions =>
                onChange({ ...answer, selectedOptions })
              }
            />
          </>
        )}
      </QuestionBlock>
    </RowGroup>
  );
}
