import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../store/ThemeContext';
import { EntranceView } from '../animations/EntranceView';
import { FormScrollView } from '../layout/FormScrollView';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

export interface SheetProps {
  title: string;
  onClose: () => void;
}

/** A bottom sheet whose content scrolls. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ModalLayer label={title} position="flex-end" onClose={onClose}>
      <EntranceView offsetY={48} style={styles.sheet}>
        <View style={styles.header}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textMuted"
            onPress={onClose}
          />
        </View>
        <FormScrollView
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </FormScrollView>
      </EntranceView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    marginTop: spacing.xxl,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingTop: spacing.md,
  },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.md,
  },
}));
