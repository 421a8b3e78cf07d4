import { StyleSheet } from 'react-native';

import type { Homework } from '../../services/generated';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { ClassProgress } from './ClassProgress';
import { useDueState } from './useDueState';

export function InstructionsCard({ homework }: { homework: Homework }) {
  const { label, tone } = useDueState(homework.dueAt);
  return (
    <Card>
      <Pill
        icon="clock-outline"
        label={label}
        tone={tone}
        style={styles.pill}
      />
      <AppText variant="title" role="heading">
        {homework.title}
      </AppText>
      {!!homework.instructions && (
        <AppText selectable color="textMuted">
          {homework.instructions}
        </AppText>
      )}
      <ClassProgress homework={homework} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', maxWidth: '100%' },
});
