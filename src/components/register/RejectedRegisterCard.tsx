import { useTranslation } from 'react-i18next';

import { describeErrorCode } from '../../i18n/errorMessages';
import { formatLearnerName, joinDetails } from '../../i18n/formatText';
import type { QueuedRegister } from '../../services/register/RegisterQueue';
import { useConfirm } from '../../store/ConfirmContext';
import { useDates } from '../../store/DatesContext';
import { useRegisterSync } from '../../store/RegisterSyncContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { IconBox } from '../common/IconBox';
import { Columns } from '../layout/Columns';
import { sessionAppearances } from './SessionRow';

/** Lists the explicit marks too, because the register itself may no longer open. */
export function RejectedRegisterCard({
  register,
}: {
  register: QueuedRegister;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const requestConfirmation = useConfirm();
  const { queue, sender } = useRegisterSync();
  const explicitMarks = register.marks
    .filter(mark => mark.clientUpdatedAt !== null)
    .map(mark =>
      t(`register.markLabels.${mark.status}`, {
        name: formatLearnerName(mark.displayName),
      }),
    );

  function retryRegister() {
    queue.setRejectionCode(register, null);
    void sender.flushQueue();
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('register.queue.discardTitle'),
      message: t('register.queue.discardMessage', {
        className: register.className,
        date: dates.formatShortDate(register.date),
      }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      queue.removeRegister(register);
    }
  }

  return (
    <Card>
      <CardHeader
        title={register.className}
        subtitle={dates.formatDayWithDate(register.date)}
        leading={<IconBox {...sessionAppearances.rejected} />}
      />
      <AppText>
        {register.rejectionCode === 'not_found'
          ? t('register.queue.noAccess')
          : describeErrorCode(register.rejectionCode ?? 'unknown')}
      </AppText>
      {explicitMarks.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {joinDetails(...explicitMarks)}
        </AppText>
      )}
      <Columns>
        <Button
          isCompact
          variant="dangerSecondary"
          label={t('common.discard')}
          onPress={() => void confirmDiscard()}
        />
        <Button
          isCompact
          label={t('register.queue.retry')}
          onPress={retryRegister}
        />
      </Columns>
    </Card>
  );
}
