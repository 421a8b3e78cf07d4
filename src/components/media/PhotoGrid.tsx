import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { type PhotoReference, usePhotoUri } from '../../hooks/useMedia';
import { createThemedStyles } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { Icon } from '../common/Icon';

interface PhotoGridProps {
  photos: PhotoReference[];
  onRemove?: (photo: PhotoReference) => void;
  /** Fills the cell after the last photo. */
  lastCell?: ReactNode;
}

/** Thumbnails, three to a row, that open the photo viewer. */
export function PhotoGrid({ photos, onRemove, lastCell }: PhotoGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PressableScale
            label={t('homework.photos.position', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { photos, index })
            }
            style={styles.thumbnail}
          >
            <Thumbnail photo={photo} />
          </PressableScale>
          {onRemove && (
            <PressableScale
              label={t('homework.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photo)}
              style={styles.removeTarget}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" color="onHero" size={18} />
              </View>
            </PressableScale>
          )}
        </View>
      ))}
      {lastCell && <View style={styles.cell}>{lastCell}</View>}
    </View>
  );
}

/** Fills its parent, which must centre its children. */
export function Thumbnail({ photo }: { photo: PhotoReference }) {
  const { data: uri, error, reportLoadError } = usePhotoUri(photo);
  return uri ? (
    <Image
      source={{ uri, cacheKey: photo.id }}
      cachePolicy="memory"
      onError={reportLoadError}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Icon
      name={error ? 'image-off-outline' : 'image-outline'}
      color="textMuted"
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  removeTarget: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.backdrop,
  },
}));
