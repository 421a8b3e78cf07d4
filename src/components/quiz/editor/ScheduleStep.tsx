import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/useIsOnline';
import type { QuizEditor, QuizForm } from '../../../hooks/useQuizEditor';
import { parseWholeNumber } from '../../../utils/numbers';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card, RowGroup } from '../../common/Card';
import { IconBox } from '../../common/IconBox';
import { ListRow } from '../../common/ListRow';
import { FormDateTimeField } from '../../form/FormDateTimeField';
import { Columns } from '../../layout/Columns';
import { ScrollBody } from '../../layout/ScrollBody';
import { describeSize } from '../describeQuiz';

export function ScheduleStep({
  editor: { form, hasAttempts, submission, canSaveDraft, saveDraft },
}: {
  editor: QuizEditor;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { details, questions } = form.getValues();
  const totalPoints = questions.reduce(
    (sum, { points }) => sum + parseWholeNumber(points),
    0,
  );

  return (
    <ScrollBody>
      <RowGroup>
        <ListRow
          title={details.title}
          subtitle={describeSize({
            questionCount: questions.length,
            totalPoints,
          })}
          leading={<IconBox icon="help-box-multiple-outline" />}
        />
      </RowGroup>
      <Card>
        <AppText variant="caption" color="textMuted">
          {t('quiz.editor.scheduleHint')}
        </AppText>
        {!hasAttempts && <InstantFields form={form} boundary="opening" />}
        <InstantFields form={form} boundary="closing" />
      </Card>
      {canSaveDraft && (
        <Button
          variant="secondary"
          icon="content-save-outline"
          label={t('quiz.editor.saveDraft')}
          isDisabled={!isOnline || submission.isSubmitting}
          onPress={saveDraft}
        />
      )}
    </ScrollBody>
  );
}

function InstantFields({
  form,
  boundary,
}: {
  form: QuizForm;
  boundary: 'opening' | 'closing';
}) {
  const { t } = useTranslation();
  return (
    <Columns>
      {(['date', 'time'] as const).map(mode => (
        <FormDateTimeField
          key={mode}
          control={form.control}
          name={`schedule.${boundary}.${mode}`}
          mode={mode}
          label={t(`quiz.editor.${boundary}.${mode}`)}
          onValueChange={() => void form.trigger('schedule.closing.date')}
        />
      ))}
    </Columns>
  );
}
