import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { useResources } from '../../hooks/useResources';
import type { ResourceValues } from '../../services/resourceForm';
import { PressableScale } from '../animations/PressableScale';
import { Pill } from '../common/Pill';
import { FormTextField } from '../form/FormTextField';

/** A text field for a new topic, with the class's existing topics to tap. */
export function TopicField({
  control,
  classId,
}: {
  control: Control<ResourceValues>;
  classId: string;
}) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'topic' }).field;
  const topics = useResources(classId).data?.topics.filter(Boolean);
  return (
    <View>
      <FormTextField
        control={control}
        name="topic"
        label={t('resource.editor.topic')}
        icon="folder-outline"
        placeholder={t('resource.noTopic')}
      />
      <View style={styles.suggestions}>
        {topics?.map(topic => (
          <PressableScale
            key={topic}
            label={topic}
            onPress={() => onChange(topic)}
            style={styles.suggestion}
          >
            <Pill
              label={topic}
              icon={topic === value ? 'check' : 'folder-outline'}
            />
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  suggestion: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
});
