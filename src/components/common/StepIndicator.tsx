import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Below this width, in units of the font scale, only the current step has room for its label. */
const MIN_WIDTH_FOR_ALL_LABELS = 360;

/** A wizard's progress, for a screen's `headerAccessory`. */
export function StepIndicator({
  labels,
  currentIndex,
}: {
  labels: string[];
  currentIndex: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const showsAllLabels = width / fontScale >= MIN_WIDTH_FOR_ALL_LABELS;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', {
        number: currentIndex + 1,
        total: labels.length,
        name: labels[currentIndex],
      })}
      style={styles.steps}
    >
      {labels.map((label, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Fragment key={label}>
            {index > 0 && <View style={styles.connector} />}
            <View
              aria-hidden
              style={[styles.circle, isCurrent && styles.currentCircle]}
            >
              {index < currentIndex ? (
                <Icon name="check-bold" color="primary" size={16} />
              ) : (
                <AppText
                  variant="pill"
                  color={isCurrent ? 'onFill' : 'primary'}
                  allowFontScaling={false}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            {(isCurrent || showsAllLabels) && (
              <AppText
                variant="label"
                color={isCurrent ? 'primary' : 'textMuted'}
              >
                {label}
              </AppText>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  connector: { flexGrow: 1, height: 2, backgroundColor: colors.border },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  currentCircle: { backgroundColor: colors.primary },
}));
