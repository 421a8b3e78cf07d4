import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useImportEditor } from '../../hooks/useImport';
import type { ImportSheet, ImportSummary } from '../../services/generated';
import { StepIndicator } from '../common/StepIndicator';
import { Screen } from '../layout/Screen';
import { ClassesStep } from './ClassesStep';
import { ColumnsStep } from './ColumnsStep';
import { ReviewStep } from './ReviewStep';

const steps = [
  { name: 'columns', Step: ColumnsStep },
  { name: 'classes', Step: ClassesStep },
  { name: 'review', Step: ReviewStep },
] as const;

interface ImportWizardProps {
  sheets: ImportSheet[];
  onCancel: () => void;
  onImported: (summary: ImportSummary) => void;
}

export function ImportWizard({
  sheets,
  onCancel,
  onImported,
}: ImportWizardProps) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const editor = useImportEditor(sheets, stepIndex > 0);
  const { Step } = steps[stepIndex]!;
  const confirmImport = () =>
    editor.confirmation.mutate(undefined, { onSuccess: onImported });
  const confirmDiscard = useConfirmDiscard();
  useHardwareBack(true, showPreviousStep);

  function showPreviousStep() {
    if (stepIndex > 0) {
      setStepIndex(stepIndex - 1);
    } else if (editor.isDirty) {
      confirmDiscard(onCancel);
    } else {
      onCancel();
    }
  }

  return (
    <Screen
      hasCloseButton
      title={t('importer.title')}
      headerAccessory={
        <StepIndicator
          labels={steps.map(({ name }) => t(`importer.${name}.step`))}
          currentIndex={stepIndex}
        />
      }
    >
      <Step
        editor={editor}
        onBack={showPreviousStep}
        onNext={
          stepIndex === steps.length - 1
            ? confirmImport
            : () => setStepIndex(stepIndex + 1)
        }
      />
    </Screen>
  );
}
