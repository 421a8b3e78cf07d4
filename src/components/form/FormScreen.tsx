import type { PropsWithChildren } from 'react';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import type { ButtonProps } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { Screen } from '../layout/Screen';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScrollBody } from '../layout/ScrollBody';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps extends ScreenHeaderProps {
  submission: FormSubmission;
  submitButton: Omit<ButtonProps, 'onPress' | 'isBusy'>;
  cancelSend?: () => void;
}

/** An editor with its sending, failed, offline and unsaved-input states. Navigate away inside the send. */
export function FormScreen({
  submission,
  submitButton,
  cancelSend,
  children,
  ...headerProps
}: PropsWithChildren<FormScreenProps>) {
  const { submit, isSubmitting, error } = submission;
  useDiscardGuard({ ...submission, cancelSend });
  return (
    <Screen
      hasCloseButton
      {...headerProps}
      actionBar={
        <SubmitButton
          {...submitButton}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ErrorBanner error={error} onRetry={submit} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
