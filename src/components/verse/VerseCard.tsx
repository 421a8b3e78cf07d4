import { useTranslation } from 'react-i18next';

import { useDailyVerse } from '../../hooks/useDailyVerse';
import { useRecitation } from '../../hooks/useRecitation';
import type { DailyVerse } from '../../services/generated';
import { formatVerseReference } from '../../services/verse/dailyVerse';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { SectionQuery } from '../layout/SectionQuery';
import { PlayButton } from './PlayButton';
import { RecitationStatus } from './RecitationStatus';
import { VerseSummary } from './VerseSummary';

/** The verse on a teacher's or admin's Home. */
export function VerseCard() {
  return (
    <SectionQuery query={useDailyVerse()}>
      {verse => <LoadedVerseCard key={verse.date} verse={verse} />}
    </SectionQuery>
  );
}

function LoadedVerseCard({ verse }: { verse: DailyVerse }) {
  const { t } = useTranslation();
  const recitation = useRecitation(verse);
  return (
    <Card>
      <CardHeader
        title={t('verse.title')}
        subtitle={formatVerseReference(verse)}
        action={
          verse.recitation && (
            <PlayButton
              recitation={recitation}
              color="primary"
              background="primaryTint"
            />
          )
        }
      />
      <VerseSummary verse={verse} color="text" />
      <RecitationStatus recitation={recitation} />
    </Card>
  );
}
