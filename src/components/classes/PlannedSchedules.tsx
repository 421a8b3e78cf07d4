import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useClassMutations } from '../../hooks/useClasses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { joinDetails } from '../../i18n/formatText';
import type { ClassSchedule } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';

/** Lists a class's schedules when a change is planned. One that has not started can be deleted. */
export function PlannedSchedules({
  classId,
  schedules,
}: {
  classId: string;
  schedules: ClassSchedule[];
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const { deleteSchedule } = useClassMutations();
  const isOnline = useIsOnline();
  const { runAction } = useAction();

  function confirmDeletion(validFrom: string) {
    runAction({
      confirmation: {
        icon: 'calendar-remove-outline',
        title: t('classes.planned.deleteTitle'),
        message: t('classes.planned.deleteMessage', {
          date: dates.formatShortDate(validFrom),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      sendRequest: () => deleteSchedule({ path: { classId, validFrom } }),
      successMessage: t('common.deletion.done'),
    });
  }

  return (
    schedules.length > 1 && (
      <Section title={t('classes.planned.title')}>
        <RowGroup>
          {schedules
            .filter(({ validFrom }) => validFrom > dates.today)
            .map(({ validFrom, weekdays, startTime }) => (
              <ListRow
                key={validFrom}
                title={t('member.period.from', {
                  date: dates.formatShortDate(validFrom),
                })}
                subtitle={joinDetails(
                  dates.formatWeekdays(weekdays),
                  startTime,
                )}
                leading={<IconBox icon="calendar-clock-outline" tone="info" />}
                action={
                  <IconButton
                    icon="trash-can-outline"
                    color="danger"
                    label={t('common.delete')}
                    isDisabled={!isOnline}
                    onPress={() => confirmDeletion(validFrom)}
                  />
                }
              />
            ))}
        </RowGroup>
      </Section>
    )
  );
}
