import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ZoomableView } from '../../components/media/ZoomableView';
import { type PhotoReference, usePhotoUri } from '../../hooks/useMedia';
import type { ScreenProps } from '../../types/navigation';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { photos, index } = route.params;
  const photo = photos[index];
  const title = t('homework.photos.position', {
    number: index + 1,
    total: photos.length,
  });
  return (
    <Screen
      hasCloseButton
      title={title}
      headerActions={
        photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('homework.photos.previous')}
              isDisabled={index === 0}
              onPress={() => navigation.setParams({ index: index - 1 })}
            />
            <IconButton
              icon="chevron-right"
              label={t('homework.photos.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => navigation.setParams({ index: index + 1 })}
            />
          </>
        )
      }
    >
      {photo && <FullPhoto key={photo.id} photo={photo} label={title} />}
    </Screen>
  );
}

function FullPhoto({ photo, label }: { photo: PhotoReference; label: string }) {
  const query = usePhotoUri(photo);
  return (
    <QueryContent
      query={query}
      skeleton={<SkeletonBlock height={480} />}
      refreshErrorBanner={null}
    >
      {uri => (
        <ZoomableView>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri, cacheKey: photo.id }}
            cachePolicy="memory"
            contentFit="contain"
            allowDownscaling={false}
            onError={query.reportLoadError}
            style={styles.photo}
          />
        </ZoomableView>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, pointerEvents: 'none' } });
