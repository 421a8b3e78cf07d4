import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJoinEnrolments } from '../../hooks/useJoin';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';

const statusIcons = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check-circle-outline', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'danger' },
} as const;

/** Most learners have no request, so this has no skeleton or error row. */
export function JoinEnrolmentList() {
  const { t } = useTranslation();
  const { enrolments, dismissEnrolment } = useJoinEnrolments();
  const { runAction, isBusy } = useAction();
  const isOnline = useIsOnline();
  if (enrolments.length === 0) {
    return null;
  }
  return (
    <Section title={t('join.requests.title')}>
      <RowGroup>
        {enrolments.map(({ id, className, status }) => (
          <ListRow
            key={id}
            title={className}
            subtitle={t(`join.requests.${status}`)}
            leading={<IconBox {...statusIcons[status]} />}
            action={
              status !== 'pending' && (
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t('join.requests.dismiss', { className })}
                  isDisabled={isBusy || !isOnline}
                  onPress={() =>
                    runAction({ sendRequest: () => dismissEnrolment(id) })
                  }
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
