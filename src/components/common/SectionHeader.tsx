import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';

export interface SectionHeaderProps {
  title: string;
  action?: TextButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
