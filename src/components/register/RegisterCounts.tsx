import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { useDraft } from '../../hooks/useRegisterEditor';
import type { RegisterEntry } from '../../services/generated';
import type { RegisterKey } from '../../services/register/registerKey';
import { countStatuses } from '../../services/register/registerView';
import { StatusCountTiles } from './StatusCountTiles';

/** The register's totals, which follow each tap. */
export function RegisterCounts({
  registerKey,
  entries,
}: {
  registerKey: RegisterKey;
  entries: RegisterEntry[];
}) {
  const draftMarks = useDraft(registerKey, marks => marks);
  const paddingVertical = useIsLargeText() ? spacing.sm : 0;
  const statuses = entries.map(
    entry => draftMarks.get(entry.learnerId)?.status ?? entry.status,
  );
  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingVertical }}>
      <StatusCountTiles counts={countStatuses(statuses)} />
    </View>
  );
}
