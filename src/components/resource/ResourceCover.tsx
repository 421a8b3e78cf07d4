import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { createServerPhoto } from '../../hooks/useMedia';
import type { StoredFile } from '../../services/generated';
import { useTheme } from '../../store/ThemeContext';
import { Icon } from '../common/Icon';
import { Thumbnail } from '../media/PhotoGrid';
import { getResourceType } from './resourceTypes';

/** A preview of a photo, or the large icon of any other file or of a link. */
export function ResourceCover({ file }: { file: StoredFile | undefined }) {
  const { name, icon, tone } = getResourceType(file?.mime);
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor }]}>
      {file && name === 'photo' ? (
        <Thumbnail photo={createServerPhoto(file.key)} />
      ) : (
        <Icon name={icon} color={tone} size={64} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
});
