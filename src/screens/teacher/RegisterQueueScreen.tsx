import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconNote } from '../../components/common/IconNote';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { MarkConflictCard } from '../../components/register/MarkConflictCard';
import { RejectedRegisterCard } from '../../components/register/RejectedRegisterCard';
import { SessionRow } from '../../components/register/SessionRow';
import { useRegisterQueue } from '../../hooks/useRegisterQueue';
import { useDates } from '../../store/DatesContext';
import { useRegisterSync } from '../../store/RegisterSyncContext';
import { useToast } from '../../store/ToastContext';

export function RegisterQueueScreen() {
  const { t } = useTranslation();
  const dates = useDates();
  const { waiting, rejected, conflicts } = useRegisterQueue();
  const isEmpty = waiting.length + rejected.length + conflicts.length === 0;
  return (
    <Screen
      title={t('register.queue.title')}
      actionBar={waiting.length > 0 && <SendNowButton />}
    >
      <ScrollBody>
        {rejected.length > 0 && (
          <Section title={t('register.queue.rejectedSection')}>
            {rejected.map(register => (
              <RejectedRegisterCard key={register.id} register={register} />
            ))}
          </Section>
        )}
        {waiting.length > 0 && (
          <Section title={t('register.queue.waitingSection')}>
            <RowGroup>
              {waiting.map(({ id, classId, className, date }) => (
                <SessionRow
                  key={id}
                  classId={classId}
                  date={date}
                  state="queued"
                  title={className}
                  subtitle={dates.formatDayWithDate(date)}
                />
              ))}
            </RowGroup>
            <IconNote
              icon="cellphone-check"
              text={t('register.queue.explanation')}
            />
          </Section>
        )}
        {conflicts.length > 0 && (
          <Section title={t('register.queue.conflictSection')}>
            {conflicts.map(conflict => (
              <MarkConflictCard key={conflict.id} conflict={conflict} />
            ))}
          </Section>
        )}
        {isEmpty && (
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('register.queue.emptyTitle')}
            message={t('register.queue.emptyMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function SendNowButton() {
  const { t } = useTranslation();
  const { sender } = useRegisterSync();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);

  async function sendQueue() {
    setIsSending(true);
    await sender.flushQueue();
    setIsSending(false);
    if (sender.isDelayed.get()) {
      showToast(t('register.queue.stillQueued'), 'danger');
    }
  }

  return (
    <Button
      icon="cloud-upload-outline"
      label={t('register.queue.sendNow')}
      isBusy={isSending}
      onPress={() => void sendQueue()}
    />
  );
}
