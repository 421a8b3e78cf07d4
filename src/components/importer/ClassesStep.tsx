import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClassOptions } from '../classes/useClassOptions';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ClassDecisionRow } from './ClassDecisionRow';
import { ScheduleFields } from './ScheduleFields';
import { StepBody, type StepProps } from './StepBody';

export function ClassesStep({ editor, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const { draft, updateDraft, preview, scheduleForm } = editor;
  const classOptions = useClassOptions();
  const hasNewClasses = !!preview.data?.summary.newClassCount;
  const weekdays = useWatch({
    control: scheduleForm.control,
    name: 'weekdays',
  });

  return (
    <StepBody
      onBack={onBack}
      onNext={onNext}
      nextButton={{
        isDisabled: !preview.data,
        isBusy: preview.isPlaceholderData,
      }}
      blockedReason={
        hasNewClasses &&
        weekdays.length === 0 &&
        t('importer.schedule.weekdaysRequired')
      }
    >
      <QueryContent query={preview}>
        {({ classes }) => (
          <GroupedList
            sections={[{ title: t('importer.classes.title'), items: classes }]}
            getKey={({ key }) => key}
            renderItem={importClass => (
              <ClassDecisionRow
                importClass={importClass}
                classOptions={classOptions}
                onDecide={decision =>
                  updateDraft({
                    classDecisions: {
                      ...draft.classDecisions,
                      [importClass.key]: decision,
                    },
                  })
                }
              />
            )}
            footer={
              hasNewClasses && <ScheduleFields control={scheduleForm.control} />
            }
          />
        )}
      </QueryContent>
    </StepBody>
  );
}
