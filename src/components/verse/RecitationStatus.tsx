import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Recitation } from '../../hooks/useRecitation';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface RecitationStatusProps {
  recitation: Recitation;
  tone?: 'primary' | 'onHero';
}

/** "1:05". */
function formatSeconds(totalSeconds: number): string {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** The progress of a loaded recitation, or why it does not play. Otherwise it renders nothing. */
export function RecitationStatus({
  recitation: { problem, positionSeconds, durationSeconds },
  tone = 'primary',
}: RecitationStatusProps) {
  const { t } = useTranslation();
  const color = tone === 'onHero' ? 'onHeroMuted' : 'textMuted';
  useAnnouncement(problem || undefined);
  if (problem) {
    return (
      <AppText variant="caption" color={color} role="alert">
        {problem}
      </AppText>
    );
  }
  if (durationSeconds === 0) {
    return null;
  }
  return (
    // Like the play icon, a media timeline does not mirror.
    <View style={[styles.progress, { direction: 'ltr' }]}>
      <AppText variant="footnote" color={color} style={styles.time}>
        {formatSeconds(positionSeconds)}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          label={t('verse.recitation')}
          fraction={positionSeconds / durationSeconds}
          tone={tone}
        />
      </View>
      <AppText variant="footnote" color={color} style={styles.time}>
        {formatSeconds(durationSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
