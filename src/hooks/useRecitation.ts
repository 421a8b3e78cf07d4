import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isInForeground } from '../services/appLifecycle';
import type { DailyVerse } from '../services/generated';
import { invalidateTags } from '../services/queryClient';
import { verseResource } from '../services/verse/dailyVerse';
import { Playback, type PlaybackState } from '../services/verse/Playback';
import { usePlatform } from '../store/ServicesContext';
import { useIsOnline } from './useIsOnline';
import { useObservable } from './useObservable';

export interface Recitation extends PlaybackState {
  isDisabled: boolean;
  /** Says why an imported recitation does not play. */
  problem: string | undefined;
  togglePlayback: () => void;
}

/** Plays until the screen or the app is left. Give the calling component the verse's date as its `key`. */
export function useRecitation({ recitation }: DailyVerse): Recitation {
  const { t } = useTranslation();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const [playback] = useState(() => new Playback(platform.audio));
  const state = useObservable(playback.state);
  const isBlockedOffline = !useIsOnline() && state.status !== 'playing';
  const hasFailed = state.status === 'failed';

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = platform.appState.subscribe(() => {
        if (!isInForeground(platform)) {
          playback.stop();
        }
      });
      return () => {
        unsubscribe();
        playback.stop();
      };
    }, [platform, playback]),
  );

  useEffect(() => {
    // The signed URL may have expired, so the next attempt needs a new one.
    if (hasFailed) {
      void invalidateTags(queryClient, verseResource.tags);
    }
  }, [hasFailed, queryClient]);

  const failure = hasFailed ? t('verse.playFailed') : undefined;
  return {
    ...state,
    isDisabled: !recitation || isBlockedOffline,
    problem: recitation && isBlockedOffline ? t('verse.playOffline') : failure,
    togglePlayback: () => recitation && playback.toggle(recitation.url),
  };
}
