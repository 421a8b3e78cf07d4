import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import type { QuestionValues } from '../../../services/quiz/quizForm';
import { createThemedStyles } from '../../../store/ThemeContext';
import { parseWholeNumber } from '../../../utils/numbers';
import { AppText } from '../../common/AppText';
import { RowGroup } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';

/** The props are primitives because the form mutates and clones its values. */
interface CollapsedQuestionProps extends Pick<
  QuestionValues,
  'type' | 'prompt' | 'points'
> {
  index: number;
  onExpand: (index: number) => void;
}

export const CollapsedQuestion = memo(function CollapsedQuestion({
  type,
  prompt,
  points,
  index,
  onExpand,
}: CollapsedQuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pointCount = parseWholeNumber(points);
  return (
    <RowGroup>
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
    </RowGroup>
  );
});

const useStyles = createThemedStyles(colors => ({
  number: {
    minWidth: 36,
    minHeight: 36,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
}));
