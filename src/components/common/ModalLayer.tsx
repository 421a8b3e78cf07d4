import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDirection } from '../../hooks/useLayout';
import { useTheme } from '../../store/ThemeContext';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
