import { useTranslation } from 'react-i18next';

import type { QuizEditor } from '../../../hooks/useQuizEditor';
import { Card } from '../../common/Card';
import { FormTextField, getNextKeyProps } from '../../form/FormTextField';
import { ScrollBody } from '../../layout/ScrollBody';

export function DetailsStep({ editor: { form } }: { editor: QuizEditor }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Card>
        <FormTextField
          control={form.control}
          name="details.title"
          label={t('quiz.editor.title')}
          {...getNextKeyProps(() => form.setFocus('details.instructions'))}
        />
        <FormTextField
          control={form.control}
          name="details.instructions"
          label={t('quiz.editor.instructions')}
          hint={t('quiz.editor.instructionsHint')}
          multiline
        />
      </Card>
    </ScrollBody>
  );
}
