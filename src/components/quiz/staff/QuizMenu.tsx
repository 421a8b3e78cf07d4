import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import { useQuizMutations } from '../../../hooks/useQuizzes';
import type { Quiz } from '../../../services/generated';
import type { EditorStep } from '../../../services/quiz/quizForm';
import { ActionMenu } from '../../common/ActionMenu';
import { type SheetAction } from '../../common/ActionSheet';

export function QuizMenu({ quiz: { summary, questions } }: { quiz: Quiz }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isBusy } = useAction();
  const { closeQuiz, deleteQuiz } = useQuizMutations();
  const { id: quizId, classId, status, title } = summary;
  const awaitsRelease = status === 'open' || status === 'closed';
  const canRescore = awaitsRelease && !!summary.progress?.attemptCount;

  const openEditor = (step: EditorStep) =>
    navigation.navigate('QuizEditor', { classId, quizId, step });

  function confirmAndClose() {
    runAction({
      confirmation: {
        icon: 'lock-outline',
        title: t('quiz.menu.closeTitle'),
        message: t('quiz.menu.closeMessage'),
        confirmLabel: t('quiz.menu.close'),
      },
      sendRequest: () => closeQuiz({ path: { quizId } }),
      successMessage: t('quiz.menu.closed'),
    });
  }

  function confirmAndDelete() {
    runAction({
      confirmation: {
        icon: 'trash-can-outline',
        title: t('quiz.menu.deleteTitle'),
        message: t('quiz.menu.deleteMessage', { title }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      sendRequest: () => deleteQuiz({ path: { quizId } }),
      successMessage: t('quiz.menu.deleted'),
      onSuccess: () => navigation.goBack(),
    });
  }

  const actions: (SheetAction | false)[] = [
    status !== 'released' && {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => openEditor('details'),
    },
    canRescore &&
      questions.some(({ type }) => type !== 'free') && {
        icon: 'key-outline',
        label: t('quiz.menu.correctKey'),
        onPress: () => openEditor('questions'),
      },
    canRescore &&
      questions.some(({ type }) => type === 'free') && {
        icon: 'text-box-edit-outline',
        label: t('quiz.marking.title'),
        onPress: () => navigation.navigate('QuizMarking', { quizId }),
      },
    awaitsRelease && {
      icon: 'clock-plus-outline',
      label: t('quiz.menu.extend'),
      onPress: () => openEditor('schedule'),
    },
    status === 'open' && {
      icon: 'lock-outline',
      label: t('quiz.menu.close'),
      onPress: confirmAndClose,
    },
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('common.delete'),
      onPress: confirmAndDelete,
    },
  ];

  return <ActionMenu title={title} actions={actions} isDisabled={isBusy} />;
}
