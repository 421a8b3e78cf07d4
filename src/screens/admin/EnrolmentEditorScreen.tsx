import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useClassOptions } from '../../components/classes/useClassOptions';
import { RowGroup } from '../../components/common/Card';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/FormSelectField';
import { useClass } from '../../hooks/useClasses';
import { useEnrolmentMutations } from '../../hooks/useEnrolments';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { joinDetails } from '../../i18n/formatText';
import type { EnrolmentChange } from '../../services/generated';
import { vEnrolmentChange } from '../../services/generated/valibot.gen';
import { useDates } from '../../store/DatesContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

const MAX_LISTED_NAME_COUNT = 8;
const schemaWithClass = v.required(vEnrolmentChange, ['toClassId']);

export function EnrolmentEditorScreen({
  route,
  navigation,
}: ScreenProps<'EnrolmentEditor'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { action, learners, fromClassId } = route.params;
  const fromClass = useClass(fromClassId);
  const classOptions = useClassOptions().filter(
    ({ value }) => value !== fromClassId,
  );
  const { changeEnrolments } = useEnrolmentMutations();
  const isEnding = action === 'end';
  const form = useForm({
    resolver: valibotResolver<EnrolmentChange, unknown, EnrolmentChange>(
      isEnding ? vEnrolmentChange : schemaWithClass,
    ),
    defaultValues: {
      learnerIds: learners.map(({ id }) => id),
      fromClassId,
      toClassId: undefined,
      effectiveOn: useDates().today,
    },
  });
  const submission = useFormSubmission(form, async body => {
    await changeEnrolments({ body });
    showToast(t(`member.enrolment.${action}.done`));
    navigation.goBack();
  });
  const names = learners.map(({ displayName }) => displayName);

  return (
    <FormScreen
      title={t(`member.enrolment.${action}.title`)}
      subtitle={fromClass?.name}
      submission={submission}
      submitButton={{
        label: t(`member.enrolment.${action}.action`),
        variant: isEnding ? 'danger' : 'primary',
      }}
    >
      <RowGroup>
        <ListRow
          title={t('common.learnerCount', { count: names.length })}
          subtitle={joinDetails(
            ...names.slice(0, MAX_LISTED_NAME_COUNT),
            names.length > MAX_LISTED_NAME_COUNT && '…',
          )}
          leading={<IconBox icon="account-group-outline" />}
        />
      </RowGroup>
      {!isEnding && (
        <FormSelectField
          control={form.control}
          name="toClassId"
          label={t(
            action === 'move'
              ? 'member.enrolment.newClass'
              : 'member.form.class',
          )}
          hint={
            classOptions.length === 0
              ? t('member.enrolment.noClasses')
              : undefined
          }
          options={classOptions}
        />
      )}
      <FormDateTimeField
        control={form.control}
        name="effectiveOn"
        mode="date"
        label={t(
          isEnding
            ? 'member.enrolment.firstDayOut'
            : 'member.enrolment.firstDayIn',
        )}
        hint={t('member.enrolment.dateHint')}
      />
    </FormScreen>
  );
}
