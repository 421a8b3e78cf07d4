import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useLayout';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';

const FIELDS = ['name', 'class', 'contact'] as const;

/** An illustration of a source. Large text has no room for it. */
export function ExampleTable() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    !useIsLargeText() && (
      <RowGroup>
        <View style={[styles.row, styles.header]}>
          {FIELDS.map(field => (
            <AppText
              key={field}
              variant="pill"
              color="primary"
              style={styles[field]}
            >
              {t(`importer.fields.${field}`)}
            </AppText>
          ))}
        </View>
        <View style={styles.row}>
          {FIELDS.map(field => (
            <AppText
              key={field}
              variant="caption"
              color="textMuted"
              style={styles[field]}
            >
              {t(field === 'name' ? 'importer.required' : 'importer.optional')}
            </AppText>
          ))}
        </View>
      </RowGroup>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  header: { backgroundColor: colors.primaryTint },
  name: { flex: 2 },
  class: { flex: 2 },
  contact: { flex: 3 },
}));
