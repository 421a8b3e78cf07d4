import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';

/** A `ListRow` inside a `Card`, whose padding replaces the row's own. */
export function CardHeader(props: Omit<ListRowProps, 'onPress'>) {
  return (
    <View style={styles.header}>
      <ListRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
