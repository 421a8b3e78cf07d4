import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import type { ResourceVersion } from '../services/generated';
import {
  deleteResourceMutation,
  getResourceOptions,
  listResourcesOptions,
} from '../services/generated/@tanstack/react-query.gen';
import { usePlatform } from '../store/ServicesContext';
import { useAction } from './useAction';
import { createServerPhoto, fetchSignedUrl } from './useMedia';

export function useResources(classId: string) {
  return useQuery({
    ...listResourcesOptions({ path: { classId } }),
    select: ({ items }) => ({
      items,
      topics: [...new Set(items.map(({ topic }) => topic))],
    }),
  });
}

export function useResource(resourceId: string) {
  return useQuery(getResourceOptions({ path: { resourceId } }));
}

export function useResourceMutations() {
  return {
    deleteResource: useMutation(deleteResourceMutation()).mutateAsync,
  };
}

/** Opens a photo in the app's viewer, and any other file or link in the app that the phone has for it. */
export function useOpenVersion({ file, url = '' }: ResourceVersion) {
  const navigation = useNavigation();
  const { links } = usePlatform();
  const { runAction, isBusy } = useAction();

  async function sendRequest() {
    if (file?.mime === 'image/jpeg') {
      navigation.navigate('PhotoViewer', {
        photos: [createServerPhoto(file.key)],
        index: 0,
      });
    } else {
      await links.openUrl(file ? await fetchSignedUrl(file.key) : url);
    }
  }

  return { onPress: () => runAction({ sendRequest }), isBusy };
}

/** Shares a file's content, never its signed URL, which would expire. */
export function useShareVersion({ file, url = '' }: ResourceVersion) {
  const { files } = usePlatform();
  const { runAction, isBusy } = useAction();

  async function sendRequest() {
    if (file) {
      const download = {
        url: await fetchSignedUrl(file.key),
        name: file.name,
        type: file.mime,
      };
      await files.shareFile(await files.downloadFile(download));
    } else {
      await files.shareText(url);
    }
  }

  return { onPress: () => runAction({ sendRequest }), isBusy };
}
