import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { IconNote } from '../../components/common/IconNote';
import { DetailSkeleton } from '../../components/common/Skeleton';
import { InstructionsCard } from '../../components/homework/InstructionsCard';
import { ResultCard } from '../../components/homework/ResultCard';
import { SubmissionCard } from '../../components/homework/SubmissionCard';
import { SubmissionForm } from '../../components/homework/SubmissionForm';
import { UnsentDraftCard } from '../../components/homework/UnsentDraftCard';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useClass } from '../../hooks/useClasses';
import { useHomework } from '../../hooks/useHomework';
import { useSubmissionDraft } from '../../hooks/useSubmissionDraft';
import type { ScreenProps } from '../../types/navigation';

export function LearnerHomeworkScreen({
  route,
}: ScreenProps<'HomeworkDetail'>) {
  const { t } = useTranslation();
  const { homeworkId } = route.params;
  const query = useHomework(homeworkId);
  const draft = useSubmissionDraft(homeworkId);
  const [isEditing, setIsEditing] = useState(() => !!draft.readDraft());
  const submission = query.data?.submission;
  const isReturned = submission?.status === 'returned';
  const canChange = !!useClass(query.data?.classId) && !isReturned;
  const shownSubmission = isEditing && canChange ? undefined : submission;

  const changeButton = (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('homework.handIn.change')}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Screen
      title={t(
        query.data && !shownSubmission
          ? 'homework.handIn.action'
          : 'homework.detailTitle',
      )}
      subtitle={query.data?.className}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {homework =>
          shownSubmission ? (
            <ScreenBody actionBar={canChange && changeButton}>
              <ScrollBody onRefresh={query.refetch}>
                {isReturned && <ResultCard submission={shownSubmission} />}
                {isReturned && <UnsentDraftCard homeworkId={homeworkId} />}
                <InstructionsCard homework={homework} />
                <SubmissionCard submission={shownSubmission} />
                {canChange && (
                  <IconNote
                    icon="timer-sand"
                    text={t('homework.handIn.awaitingMark')}
                  />
                )}
              </ScrollBody>
            </ScreenBody>
          ) : (
            <SubmissionForm
              homework={homework}
              onClose={() => setIsEditing(false)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
