import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportEditor } from '../../hooks/useImport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type ButtonProps } from '../common/Button';
import { IconNote } from '../common/IconNote';
import { StepButtons } from '../common/StepButtons';
import { OfflineNote } from '../form/SubmitButton';
import { ScreenBody } from '../layout/Screen';

export interface StepProps {
  editor: ImportEditor;
  onBack: () => void;
  onNext: () => void;
}

interface StepBodyProps extends Omit<StepProps, 'editor'> {
  nextButton?: Partial<ButtonProps>;
  /** Disables the next button, and says why. */
  blockedReason?: string | false;
}

export function StepBody({
  onBack,
  onNext,
  nextButton,
  blockedReason,
  children,
}: PropsWithChildren<StepBodyProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenBody
      actionBar={
        <>
          <OfflineNote />
          {isOnline && !!blockedReason && (
            <IconNote icon="information-outline" text={blockedReason} />
          )}
          <StepButtons
            back={{ label: t('common.back'), onPress: onBack }}
            forward={{
              label: t('common.next'),
              onPress: onNext,
              ...nextButton,
              isDisabled:
                nextButton?.isDisabled || !!blockedReason || !isOnline,
            }}
          />
        </>
      }
    >
      {children}
    </ScreenBody>
  );
}
