import { useNavigation } from '@react-navigation/native';

import { joinDetails } from '../../i18n/formatText';
import type { QuizSummary } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { describeState, describeTiming } from './describeQuiz';

interface QuizRowProps {
  quiz: QuizSummary;
  showsClass?: boolean;
  showsState?: boolean;
}

export function QuizRow({ quiz, showsClass, showsState = true }: QuizRowProps) {
  const navigation = useNavigation();
  const dates = useDates();
  const { icon, tone, label } = describeState(quiz);
  return (
    <ListRow
      title={quiz.title}
      subtitle={joinDetails(
        showsClass && quiz.className,
        (!showsClass || quiz.status === 'open') && describeTiming(dates, quiz),
      )}
      leading={<IconBox icon={icon} tone={tone} />}
      pill={showsState ? { label, tone } : undefined}
      onPress={() => navigation.navigate('QuizDetail', { quizId: quiz.id })}
    />
  );
}
