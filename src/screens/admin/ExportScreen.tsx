import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/common/Card';
import { ChoiceRow } from '../../components/common/ChoiceRow';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { IconBox } from '../../components/common/IconBox';
import { IconNote } from '../../components/common/IconNote';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { useShareExport } from '../../hooks/useExport';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ExportKind } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { addDays } from '../../utils/dates';

const DEFAULT_DAYS_BACK = 30;

const kindOptions = [
  { value: 'attendance', icon: 'clipboard-check-outline', tone: 'success' },
  { value: 'learners', icon: 'account-group-outline', tone: 'primary' },
  { value: 'enrolments', icon: 'school-outline', tone: 'info' },
] as const;

interface ExportForm {
  kind: ExportKind;
  hasAllDates: boolean;
  from: string;
  to: string;
}

/** It runs no query, so it also works in a suspended masjid. */
export function ExportScreen() {
  const { t } = useTranslation();
  const { today } = useDates();
  const shareExport = useShareExport();
  const form = useForm<ExportForm>({
    defaultValues: {
      kind: 'attendance',
      hasAllDates: false,
      from: addDays(today, -DEFAULT_DAYS_BACK),
      to: today,
    },
  });
  const { control } = form;
  const [kind, hasAllDates] = useWatch({
    control,
    name: ['kind', 'hasAllDates'],
  });
  const hasRange = kind === 'attendance' && !hasAllDates;
  const { submit, isSubmitting, error } = useFormSubmission(
    form,
    ({ from, to }) => shareExport(kind, hasRange ? { from, to } : undefined),
  );

  return (
    <Screen
      title={t('exporter.title')}
      actionBar={
        <SubmitButton
          label={t('exporter.submit')}
          icon="export-variant"
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ErrorBanner
        error={error}
        title={t('exporter.failed')}
        onRetry={submit}
      />
      <ScrollBody>
        <Section title={t('exporter.records')}>
          <RowGroup>
            {kindOptions.map(({ value, icon, tone }) => (
              <ChoiceRow
                key={value}
                role="radio"
                title={t(`exporter.kinds.${value}`)}
                subtitle={t(`exporter.columns.${value}`)}
                leading={<IconBox icon={icon} tone={tone} />}
                isChecked={value === kind}
                onPress={() => form.setValue('kind', value)}
              />
            ))}
          </RowGroup>
        </Section>
        {kind === 'attendance' && (
          <Section title={t('exporter.dates')}>
            {hasRange && (
              <Columns>
                {(['from', 'to'] as const).map(name => (
                  <FormDateTimeField
                    key={name}
                    control={control}
                    name={name}
                    mode="date"
                    label={t(`exporter.range.${name}`)}
                    maximumDate={today}
                    onValueChange={() => form.clearErrors()}
                  />
                ))}
              </Columns>
            )}
            <RowGroup>
              <SwitchRow
                title={t('exporter.allDates')}
                subtitle={t('exporter.allDatesHint')}
                isChecked={hasAllDates}
                onPress={() => form.setValue('hasAllDates', !hasAllDates)}
              />
            </RowGroup>
          </Section>
        )}
        <IconNote icon="file-table-outline" text={t('exporter.formatNote')} />
      </ScrollBody>
    </Screen>
  );
}
