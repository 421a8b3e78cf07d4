import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  SectionHeader,
  type SectionHeaderProps,
} from '../common/SectionHeader';

/** A heading with its cards, inside a `ScrollBody`. */
export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={{ gap: spacing.md }}>{children}</View>
    </View>
  );
}
