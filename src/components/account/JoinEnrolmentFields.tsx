import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JoinFormValues } from '../../hooks/useJoin';
import { DateFormatter } from '../../i18n/DateFormatter';
import { joinDetails } from '../../i18n/formatText';
import type { JoinLinkPreview, Membership } from '../../services/generated';
import { SelectField } from '../common/SelectField';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField, getNextKeyProps } from '../form/FormTextField';

interface JoinEnrolmentFieldsProps {
  form: UseFormReturn<JoinFormValues>;
  link: JoinLinkPreview;
  memberships: Membership[];
  newLearnerId: string;
}

export function JoinEnrolmentFields({
  form,
  link,
  memberships,
  newLearnerId,
}: JoinEnrolmentFieldsProps) {
  const { t, i18n } = useTranslation();
  const dates = new DateFormatter(i18n.language, link.timezone, link.today);
  const learnerId = useWatch({
    control: form.control,
    name: 'enrolment.learnerId',
  });
  const learners = memberships.filter(
    ({ role, masjidId }) => role === 'learner' && masjidId === link.masjidId,
  );

  function selectLearner(selectedId: string) {
    if (selectedId !== learnerId) {
      const learner = learners.find(({ id }) => id === selectedId);
      form.setValue('enrolment.learnerId', selectedId);
      form.setValue('enrolment.displayName', learner?.displayName ?? '');
    }
  }

  return (
    <>
      {learners.length > 0 && (
        <SelectField
          label={t('join.learner')}
          options={[
            ...learners.map(({ id, displayName }) => ({
              value: id,
              label: displayName,
            })),
            { value: newLearnerId, label: t('join.newLearner') },
          ]}
          value={learnerId}
          onSelect={selectLearner}
        />
      )}
      {learnerId === newLearnerId && (
        <>
          <FormTextField
            control={form.control}
            name="enrolment.displayName"
            label={t('join.learnerName')}
            autoCapitalize="words"
            autoCorrect={false}
            {...getNextKeyProps(() =>
              form.setFocus('enrolment.guardianContact'),
            )}
          />
          <FormTextField
            control={form.control}
            name="enrolment.guardianContact"
            label={t('join.guardianContact')}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="tel"
            enterKeyHint="done"
          />
        </>
      )}
      <FormSelectField
        control={form.control}
        name="enrolment.classId"
        label={t('join.class')}
        options={link.classes.map(({ id, name, weekdays, startTime }) => ({
          value: id,
          label: name,
          description: joinDetails(dates.formatWeekdays(weekdays), startTime),
        }))}
      />
    </>
  );
}
