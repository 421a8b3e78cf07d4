import { StyleSheet } from 'react-native';

import { useMembership } from '../../store/AccountContext';
import { Pill } from '../common/Pill';

/** Names a notice's class, or the masjid if it has none. */
export function AudiencePill({ className }: { className: string | undefined }) {
  const { masjidName } = useMembership();
  return className === undefined ? (
    <Pill
      label={masjidName}
      tone="info"
      icon="bullhorn-outline"
      style={styles.pill}
    />
  ) : (
    <Pill label={className} icon="school-outline" style={styles.pill} />
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'flex-start' } });
