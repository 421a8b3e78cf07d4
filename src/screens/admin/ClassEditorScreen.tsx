import { useTranslation } from 'react-i18next';

import { ClassForm } from '../../components/classes/ClassForm';
import { PlannedSchedules } from '../../components/classes/PlannedSchedules';
import { EditorPlaceholder } from '../../components/form/EditorPlaceholder';
import { useClassMutations, useClassSettings } from '../../hooks/useClasses';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>) {
  return route.params ? (
    <ExistingClassEditor classId={route.params.classId} />
  ) : (
    <NewClassEditor />
  );
}

function NewClassEditor() {
  const id = useNewRecordId();
  const { today } = useDates();
  const { createClass } = useClassMutations();
  const schedule = {
    validFrom: today,
    weekdays: [],
    startTime: '10:00',
    durationMin: 60,
  };
  return (
    <ClassForm
      mode="create"
      storedValues={{ name: '', room: '', teacherIds: [], schedule }}
      saveClass={settings => createClass({ body: { id, settings } })}
    />
  );
}

function ExistingClassEditor({ classId }: { classId: string }) {
  const { t } = useTranslation();
  const { today } = useDates();
  const query = useClassSettings(classId);
  const { updateClass } = useClassMutations();
  const schedule = query.data?.schedules[0];
  if (!query.data || !schedule) {
    return (
      <EditorPlaceholder title={t('classes.form.edit.title')} query={query} />
    );
  }
  const { schedules, ...settings } = query.data;
  const validFrom = schedule.validFrom > today ? schedule.validFrom : today;
  return (
    <ClassForm
      mode="edit"
      storedValues={{ ...settings, schedule: { ...schedule, validFrom } }}
      saveClass={body => updateClass({ path: { classId }, body })}
    >
      <PlannedSchedules classId={classId} schedules={schedules} />
    </ClassForm>
  );
}
