import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import { useQuizMutations } from '../../../hooks/useQuizzes';
import type { QuizSummary } from '../../../services/generated';
import { hasOpened } from '../../../services/quiz/quizStates';
import { Button } from '../../common/Button';
import { IconNote } from '../../common/IconNote';
import { SubmitButton } from '../../form/SubmitButton';
import { Columns } from '../../layout/Columns';

/** The next step of a quiz that is not released: edit, mark or release. */
export function QuizActionBar({ quiz }: { quiz: QuizSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isBusy } = useAction();
  const { releaseQuiz } = useQuizMutations();
  const { id: quizId, classId } = quiz;
  const {
    attemptCount = 0,
    missingCount = 0,
    unmarkedCount = 0,
  } = quiz.progress ?? {};

  function confirmAndRelease() {
    const isOpen = quiz.status === 'open';
    runAction({
      confirmation: {
        icon: 'send-check-outline',
        title: t(isOpen ? 'quiz.release.openTitle' : 'quiz.release.title'),
        message: [
          missingCount > 0 &&
            t('quiz.release.missing', { count: missingCount }),
          t('quiz.release.message'),
        ]
          .filter(Boolean)
          .join('\n'),
        confirmLabel: t(
          isOpen ? 'quiz.release.closeAndRelease' : 'quiz.release.action',
        ),
      },
      sendRequest: () =>
        releaseQuiz({
          path: { quizId },
          body: { closeIfOpen: isOpen },
        }),
      successMessage: t('quiz.release.done'),
    });
  }

  if (!hasOpened(quiz) || (quiz.status === 'open' && attemptCount === 0)) {
    return (
      <Button
        icon="pencil-outline"
        label={t('quiz.editor.editTitle')}
        onPress={() => navigation.navigate('QuizEditor', { classId, quizId })}
      />
    );
  }
  const releaseButton = {
    label: t('quiz.release.action'),
    onPress: confirmAndRelease,
  };
  if (unmarkedCount === 0) {
    return (
      <SubmitButton
        {...releaseButton}
        icon="send-check-outline"
        isBusy={isBusy}
      />
    );
  }
  return (
    <>
      <IconNote
        icon="lock-outline"
        text={t('quiz.release.blocked', { count: unmarkedCount })}
      />
      <Columns>
        <Button
          label={t('quiz.marking.title')}
          onPress={() => navigation.navigate('QuizMarking', { quizId })}
        />
        <Button {...releaseButton} isDisabled />
      </Columns>
    </>
  );
}
