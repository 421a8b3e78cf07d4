import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useClassOptions } from '../../components/classes/useClassOptions';
import { RowGroup } from '../../components/common/Card';
import { IconBox } from '../../components/common/IconBox';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/FormSelectField';
import {
  FormTextField,
  getNextKeyProps,
} from '../../components/form/FormTextField';
import { Columns } from '../../components/layout/Columns';
import { useClass } from '../../hooks/useClasses';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useHomeworkMutations } from '../../hooks/useHomework';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import {
  vHomeworkUpdate,
  vTimeOfDay,
} from '../../services/generated/valibot.gen';
import { useDates } from '../../store/DatesContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';
import {
  addDays,
  getInstant,
  getLocalDate,
  getLocalTime,
} from '../../utils/dates';

const DEFAULT_DAYS_UNTIL_DUE = 7;
const DEFAULT_DUE_TIME = '18:00';

const vHomeworkForm = v.object({
  ...v.omit(vHomeworkUpdate, ['dueAt']).entries,
  classId: v.pipe(v.string(), v.nonEmpty()),
  dueDate: v.pipe(v.string(), v.isoDate()),
  dueTime: vTimeOfDay,
});

export function HomeworkEditorScreen({
  route,
  navigation,
}: ScreenProps<'HomeworkEditor'>) {
  const { t } = useTranslation();
  const { today, timezone } = useDates();
  const showToast = useToast();
  const id = useNewRecordId();
  const { createHomework, updateHomework } = useHomeworkMutations();
  const { homework, classId: fixedClassId = homework?.classId } = route.params;
  const fixedClass = useClass(fixedClassId);
  const classOptions = useClassOptions();
  const onlyOption = classOptions.length === 1 ? classOptions[0] : undefined;
  const initialDueAt =
    homework?.dueAt ??
    getInstant(
      addDays(today, DEFAULT_DAYS_UNTIL_DUE),
      DEFAULT_DUE_TIME,
      timezone,
    );

  const form = useForm({
    resolver: valibotResolver(vHomeworkForm),
    defaultValues: {
      classId: fixedClassId ?? onlyOption?.value ?? '',
      title: homework?.title ?? '',
      instructions: homework?.instructions ?? '',
      dueDate: getLocalDate(initialDueAt, timezone),
      dueTime: getLocalTime(initialDueAt, timezone),
      allowPhoto: homework?.allowPhoto ?? true,
    },
  });
  const { control } = form;
  const { value: allowPhoto, onChange: setAllowPhoto } = useController({
    control,
    name: 'allowPhoto',
  }).field;

  const submission = useFormSubmission(
    form,
    async ({ classId, dueDate, dueTime, ...details }) => {
      const body = {
        ...details,
        dueAt: getInstant(dueDate, dueTime, timezone),
      };
      await (homework
        ? updateHomework({ path: { homeworkId: homework.id }, body })
        : createHomework({ path: { classId }, body: { id, ...body } }));
      showToast(t(homework ? 'common.saved' : 'homework.editor.created'));
      navigation.goBack();
    },
  );

  return (
    <FormScreen
      title={t(
        homework ? 'homework.editor.editTitle' : 'homework.editor.newTitle',
      )}
      subtitle={fixedClass?.name}
      submission={submission}
      submitButton={{
        icon: 'check',
        label: t(homework ? 'common.save' : 'homework.set'),
      }}
    >
      {!fixedClassId && (
        <FormSelectField
          control={control}
          name="classId"
          label={t('homework.editor.class')}
          options={classOptions}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('homework.editor.title')}
        {...getNextKeyProps(() => form.setFocus('instructions'))}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('homework.editor.instructions')}
        multiline
      />
      <Columns>
        <FormDateTimeField
          control={control}
          name="dueDate"
          mode="date"
          label={t('homework.editor.dueDate')}
        />
        <FormDateTimeField
          control={control}
          name="dueTime"
          mode="time"
          label={t('homework.editor.dueTime')}
        />
      </Columns>
      <RowGroup>
        <SwitchRow
          title={t('homework.editor.allowPhotos')}
          subtitle={t('homework.editor.allowPhotosHint')}
          leading={<IconBox icon="camera-outline" />}
          isChecked={allowPhoto}
          onPress={() => setAllowPhoto(!allowPhoto)}
        />
      </RowGroup>
    </FormScreen>
  );
}
