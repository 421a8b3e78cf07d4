import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { MAX_SUBMISSION_PHOTO_COUNT } from '../../constants/uploadLimits';
import { useIsLargeText } from '../../hooks/useLayout';
import type { PhotoReference } from '../../hooks/useMedia';
import type { PhotoProblem, usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePlatform } from '../../store/ServicesContext';
import { createThemedStyles, useTheme } from '../../store/ThemeContext';
import { PressableScale } from '../animations/PressableScale';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button, type ButtonProps } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { PhotoGrid } from '../media/PhotoGrid';

interface PhotoFieldProps {
  photos: PhotoReference[];
  /** Omitted where no photo may be added. */
  picker?: ReturnType<typeof usePhotoPicker>;
  onRemove?: (photo: PhotoReference) => void;
}

export function PhotoField({ photos, picker, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const remainingCount = MAX_SUBMISSION_PHOTO_COUNT - photos.length;
  const canAdd = !!picker && remainingCount > 0;
  const addButton = {
    label: t('homework.photos.add'),
    isBusy: picker?.isBusy,
    onPress: () => {
      Keyboard.dismiss();
      setIsChoosingSource(true);
    },
  };

  return (
    <>
      <FieldFrame
        label={t('homework.photos.label', {
          number: photos.length,
          total: MAX_SUBMISSION_PHOTO_COUNT,
        })}
      >
        <PhotoGrid
          photos={photos}
          onRemove={onRemove}
          lastCell={canAdd && !isLargeText && <AddPhotoTile {...addButton} />}
        />
      </FieldFrame>
      {picker?.problem && <PhotoProblemBanner problem={picker.problem} />}
      {canAdd && isLargeText && <Button variant="secondary" {...addButton} />}
      {isChoosingSource && (
        <ActionSheet
          title={addButton.label}
          actions={[
            {
              icon: 'camera-outline',
              label: t('homework.photos.camera'),
              onPress: () => picker?.openPicker('camera', remainingCount),
            },
            {
              icon: 'image-multiple-outline',
              label: t('homework.photos.library'),
              onPress: () => picker?.openPicker('library', remainingCount),
            },
          ]}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}

function AddPhotoTile({ label, isBusy, onPress }: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <PressableScale
      label={label}
      disabled={isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="camera-plus-outline" color="primary" />
      )}
      <AppText variant="label" color="primary" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

function PhotoProblemBanner({ problem }: { problem: PhotoProblem }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const settingsAction = {
    label: t('homework.photos.openSettings'),
    onPress: () => void links.openSettings(),
  };
  return (
    <Banner
      isInset
      tone="warning"
      icon="camera-off-outline"
      title={t(`homework.photos.problems.${problem}.title`)}
      message={t(`homework.photos.problems.${problem}.message`)}
      action={problem === 'permission' ? settingsAction : undefined}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.control,
  },
}));
