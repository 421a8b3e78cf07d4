import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a cross in place of the back arrow, for an editor. */
  hasCloseButton?: boolean;
  /** `IconButton`s at the end of the title row. */
  headerActions?: ReactNode;
  /** Content under the title row, such as a `SegmentedControl`. */
  headerAccessory?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasCloseButton,
  headerActions,
  headerAccessory,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.titleRow}>
        <NavigationButton hasCloseButton={hasCloseButton} />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerActions}
      </View>
      {headerAccessory && (
        <View style={styles.accessory}>{headerAccessory}</View>
      )}
    </View>
  );
}

/** The menu button on a screen of the drawer, and the back button on a pushed screen. */
function NavigationButton({ hasCloseButton }: { hasCloseButton?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (navigation.getState()?.type === 'drawer') {
    return (
      <IconButton
        icon="menu"
        label={t('common.openMenu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    );
  }
  return hasCloseButton ? (
    <IconButton
      icon="close"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  ) : (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1, padding: spacing.xs },
  accessory: { paddingBottom: spacing.sm },
}));
