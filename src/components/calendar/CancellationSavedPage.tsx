import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import type { Cancellation } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

/** Confirms a cancellation, and offers to post it as a notice. */
export function CancellationSavedPage({
  cancellation: { classId, className, fromDate, toDate, reason },
  navigation,
}: { cancellation: Cancellation } & Pick<
  ScreenProps<'CancellationEditor'>,
  'navigation'
>) {
  const { t } = useTranslation();
  const dates = useDates();
  const subject = className
    ? t('calendar.notice.classTitle', { className })
    : t('calendar.notice.schoolTitle');
  // The notice is read on later days, so it never says "Today".
  const dateRange =
    fromDate === toDate
      ? dates.formatLongDate(fromDate)
      : dates.formatDateRange(fromDate, toDate);
  const title = joinDetails(subject, dateRange);
  return (
    <Screen
      title={t('calendar.cancellations.create')}
      hasCloseButton
      actionBar={
        <>
          <Button
            icon="bullhorn-outline"
            label={t('calendar.notice.post')}
            onPress={() =>
              navigation.replace('NoticeEditor', {
                classId,
                title,
                body: reason,
              })
            }
          />
          <Button
            variant="secondary"
            label={t('calendar.notice.skip')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ScrollBody>
        <EmptyState
          icon="check-bold"
          tone="success"
          title={t('calendar.cancellations.saved')}
          message={t('calendar.notice.offer')}
        />
        <Card>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText color="textMuted">{reason}</AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
