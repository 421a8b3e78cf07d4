import { useTranslation } from 'react-i18next';

import type { Submission } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { IconBox } from '../common/IconBox';
import { ProgressBar } from '../common/ProgressBar';

/** The mark and feedback of returned work. */
export function ResultCard({
  submission: { mark, feedback },
}: {
  submission: Submission;
}) {
  const { t } = useTranslation();
  const title = t('homework.result.title');
  return (
    <Card>
      <CardHeader
        title={title}
        leading={<IconBox icon="star-outline" tone="success" />}
      >
        {mark !== undefined && (
          <AppText variant="display" color="success">
            {t('homework.result.mark', { mark })}
          </AppText>
        )}
      </CardHeader>
      {mark !== undefined && (
        <ProgressBar label={title} fraction={mark / 100} tone="success" />
      )}
      {!!feedback && <AppText selectable>{feedback}</AppText>}
    </Card>
  );
}
