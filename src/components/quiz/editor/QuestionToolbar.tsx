import type { UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import {
  MAX_QUESTION_COUNT,
  type QuizFormValues,
} from '../../../services/quiz/quizForm';
import { useConfirm } from '../../../store/ConfirmContext';
import { IconButton } from '../../common/IconButton';
import type { QuestionFieldsProps } from './QuestionFields';

interface QuestionToolbarProps extends QuestionFieldsProps {
  questions: UseFieldArrayReturn<QuizFormValues, 'questions'>;
  onExpand: (index: number) => void;
}

export function QuestionToolbar({
  form,
  questions,
  index,
  onExpand,
}: QuestionToolbarProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const questionCount = questions.fields.length;

  function moveQuestion(targetIndex: number) {
    questions.move(index, targetIndex);
    onExpand(targetIndex);
  }

  function duplicateQuestion() {
    questions.insert(index + 1, form.getValues(`questions.${index}`), {
      shouldFocus: false,
    });
    onExpand(index + 1);
  }

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('quiz.editor.deleteTitle', { number: index + 1 }),
      message: t('quiz.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      questions.remove(index);
      onExpand(Math.min(index, questionCount - 2));
    }
  }

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="arrow-up"
        color="textMuted"
        label={t('quiz.editor.moveUp')}
        isDisabled={index === 0}
        onPress={() => moveQuestion(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="textMuted"
        label={t('quiz.editor.moveDown')}
        isDisabled={index === questionCount - 1}
        onPress={() => moveQuestion(index + 1)}
      />
      <IconButton
        icon="content-copy"
        color="textMuted"
        label={t('quiz.editor.duplicate')}
        isDisabled={questionCount === MAX_QUESTION_COUNT}
        onPress={duplicateQuestion}
      />
      <IconButton
        icon="trash-can-outline"
        color="textMuted"
        label={t('common.delete')}
        isDisabled={questionCount === 1}
        onPress={() => void confirmAndDelete()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', margin: -spacing.sm },
});
