import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, use, useEffect } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLockStatus } from '../../hooks/useAppLock';
import { useDirection } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';
import { LockCover } from '../lock/LockCover';

interface ModalLayerProps {
  /** The accessibility label. */
  label: string;
  position: 'center' | 'flex-end';
  /** Called for a press on the backdrop, and for Android's back button. */
  onClose: () => void;
}

/** The only use of React Native's Modal. It is open while mounted. */
export function ModalLayer({
  label,
  position,
  onClose,
  children,
}: PropsWithChildren<ModalLayerProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A Modal does not inherit the root view's direction.
  const direction = useDirection();
  const isLocked = useLockStatus() === 'locked';
  // A native modal would stay over a screen that a notification or link pushes.
  const navigation = use(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={isLocked ? undefined : label}
      onRequestClose={isLocked ? () => BackHandler.exitApp() : onClose}
    >
      <LockCover>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[
            styles.layer,
            { direction, justifyContent: position, paddingTop: insets.top },
          ]}
        >
          {children}
        </KeyboardAvoidingView>
      </LockCover>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
