import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRecitation } from '../../hooks/useRecitation';
import type { DailyVerse } from '../../services/generated';
import { AppText } from '../common/AppText';
import { PlayButton } from './PlayButton';
import { RecitationStatus } from './RecitationStatus';

/** The Verse screen's action bar. */
export function RecitationBar({ verse }: { verse: DailyVerse }) {
  const { t } = useTranslation();
  const recitation = useRecitation(verse);
  return (
    <View style={styles.bar}>
      <View style={styles.details}>
        <AppText variant="bodyStrong">{t('verse.recitation')}</AppText>
        {recitation.problem || recitation.durationSeconds > 0 ? (
          <RecitationStatus recitation={recitation} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {verse.recitation?.credit.name ?? t('verse.noRecitation')}
          </AppText>
        )}
      </View>
      <PlayButton
        recitation={recitation}
        color="onFill"
        background="primary"
        size={56}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: 2 },
});
