import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../../constants/theme';
import type { QuizAnswerInput } from '../../../services/generated';
import { isAnswered } from '../../../services/quiz/answers';
import { createThemedStyles } from '../../../store/ThemeContext';
import { PressableScale } from '../../animations/PressableScale';
import { AppText } from '../../common/AppText';

interface QuestionGridProps {
  answers: QuizAnswerInput[];
  currentIndex?: number;
  onSelect: (index: number) => void;
}

/** A numbered button for each question: solid if answered, and dashed if not. */
export function QuestionGrid({
  answers,
  currentIndex,
  onSelect,
}: QuestionGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {answers.map((answer, index) => {
        const hasAnswer = isAnswered(answer);
        return (
          <PressableScale
            key={answer.questionId}
            label={`${t('quiz.questionNumber', { number: index + 1 })}, ${t(hasAnswer ? 'quiz.take.answered' : 'quiz.take.unanswered')}`}
            onPress={() => onSelect(index)}
            style={[
              styles.cell,
              hasAnswer ? styles.answered : styles.unanswered,
              index === currentIndex && styles.current,
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={hasAnswer ? 'onFill' : 'text'}
              align="center"
            >
              {index + 1}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: {
    minWidth: 52,
    minHeight: 52,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  answered: { backgroundColor: colors.primary },
  unanswered: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  current: {
    boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.primary}`,
  },
}));
