import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { ScrollBody } from './ScrollBody';

/** A full-screen `EmptyState` with no header. */
export function MessagePage(props: EmptyStateProps) {
  return (
    <SafeAreaView edges={['top']} style={{ flex: 1 }}>
      <ScrollBody>
        <EmptyState {...props} />
      </ScrollBody>
    </SafeAreaView>
  );
}
