import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ImportSchedule } from '../../services/generated';
import { AppText } from '../common/AppText';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { FormSelectField } from '../form/FormSelectField';
import { FormWeekdaysField } from '../form/FormWeekdaysField';
import { Columns } from '../layout/Columns';
import { Section } from '../layout/Section';

const DURATIONS_MIN = [30, 45, 60, 75, 90, 120, 150, 180, 240];

/** The one schedule of all the classes that an import creates. */
export function ScheduleFields({
  control,
}: {
  control: Control<ImportSchedule>;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('importer.schedule.title')}>
      <FormWeekdaysField control={control} name="weekdays" />
      <Columns>
        <FormDateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t('classes.form.startTime')}
        />
        <FormSelectField
          control={control}
          name="durationMin"
          label={t('importer.schedule.duration')}
          options={DURATIONS_MIN.map(minutes => ({
            value: minutes,
            label: t('importer.schedule.minutes', { minutes }),
          }))}
        />
      </Columns>
      <AppText variant="caption" color="textMuted">
        {t('importer.schedule.hint')}
      </AppText>
    </Section>
  );
}
