import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReportDetails } from '../../components/absence/ReportDetails';
import { ReportReview } from '../../components/absence/ReportReview';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { SubmitButton } from '../../components/form/SubmitButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { useAbsenceMutations, useAbsenceReport } from '../../hooks/useAbsences';
import { useAction } from '../../hooks/useAction';
import { useMembership } from '../../store/AccountContext';
import type { ScreenProps } from '../../types/navigation';

export function AbsenceReportScreen({ route }: ScreenProps<'AbsenceReport'>) {
  const { t } = useTranslation();
  const { role } = useMembership();
  const { reportId } = route.params;
  const query = useAbsenceReport(reportId);
  return (
    <Screen title={t('absence.report.title')}>
      <QueryContent query={query} skeleton={<SkeletonBlock height={280} />}>
        {detail =>
          role === 'admin' ? (
            <ReportReview
              key={detail.report.reviewerNote}
              {...detail}
              onRefresh={query.refetch}
            />
          ) : (
            <ScreenBody
              actionBar={
                role === 'learner' &&
                detail.report.status === 'pending' && (
                  <WithdrawButton reportId={reportId} />
                )
              }
            >
              <ReportDetails {...detail} onRefresh={query.refetch} />
            </ScreenBody>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function WithdrawButton({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { withdrawAbsenceReport } = useAbsenceMutations();
  const { runAction, isBusy } = useAction();
  const confirmWithdrawal = () =>
    runAction({
      confirmation: {
        icon: 'undo',
        title: t('absence.withdraw.title'),
        message: t('absence.withdraw.message'),
        confirmLabel: t('absence.withdraw.action'),
        isDestructive: true,
      },
      sendRequest: () => withdrawAbsenceReport({ path: { reportId } }),
      successMessage: t('absence.withdraw.done'),
      onSuccess: () => navigation.goBack(),
    });
  return (
    <SubmitButton
      variant="dangerSecondary"
      icon="undo"
      label={t('absence.withdraw.action')}
      isBusy={isBusy}
      onPress={confirmWithdrawal}
    />
  );
}
