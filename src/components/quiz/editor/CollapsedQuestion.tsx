import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import type { QuestionValues } from '../../../services/quiz/quizForm';
import { createThemedStyles } from '../../../store/ThemeContext';
import { parseWholeNumber } from '../../../utils/numbers';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';

interface CollapsedQuestionProps {
  question: QuestionValues;
  index: number;
  onExpand: (index: number) => void;
}

export function CollapsedQuestion({
  question: { type, prompt, points },
  index,
  onExpand,
}: CollapsedQuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pointCount = parseWholeNumber(points);
  return (
    <ListRow
      title={prompt.trim() || t('quiz.editor.blankQuestion')}
      subtitle={joinDetails(
        t(`quiz.types.${type}`),
        pointCount > 0 && t('quiz.pointCount', { count: pointCount }),
      )}
      leading={
        <View style={styles.number}>
          <AppText variant="pill" color="primary" align="center">
            {index + 1}
          </AppText>
        </View>
      }
      trailing={<Icon name="chevron-down" color="textMuted" />}
      onPress={() => onExpand(index)}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  number: {
    minWidth: 36,
    minHeight: 36,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
}));
