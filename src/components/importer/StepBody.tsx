import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ImportEditor } from '../../hooks/useImport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../common/Button';
import { IconNote } from '../common/IconNote';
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
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={onBack}
              style={styles.button}
            />
            <Button
              label={t('common.next')}
              onPress={onNext}
              style={styles.button}
              {...nextButton}
              isDisabled={
                nextButton?.isDisabled || !!blockedReason || !isOnline
              }
            />
          </View>
        </>
      }
    >
      {children}
    </ScreenBody>
  );
}

// `Columns` would stack the buttons under large text, and leave little room for the list.
const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '47.5%' },
});
