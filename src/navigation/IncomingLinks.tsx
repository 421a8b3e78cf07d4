import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useObservable } from '../hooks/useObservable';
import { createRequiredContext } from '../store/createRequiredContext';
import { usePlatform } from '../store/ServicesContext';
import { findLinkCode } from '../utils/linkCodes';
import { createObservable, type WritableObservable } from '../utils/observable';

const [PendingCodeContext, usePendingCode] =
  createRequiredContext<WritableObservable<string | undefined>>(
    'PendingCodeContext',
  );

/** Holds an incoming link until a stack opens it. It outlives the stacks, so each link opens once. */
export function IncomingLinkProvider({ children }: PropsWithChildren) {
  const { links } = usePlatform();
  const [pendingCode] = useState(() =>
    createObservable<string | undefined>(undefined),
  );

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const code = url && findLinkCode(url);
      if (code) {
        pendingCode.set(code);
      }
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribeToUrls(receiveUrl);
  }, [links, pendingCode]);

  return (
    <PendingCodeContext value={pendingCode}>{children}</PendingCodeContext>
  );
}

/** Opens the pending link. Mount it inside a navigation container that is ready. */
export function IncomingLinkHandler() {
  const navigation = useNavigation();
  const pendingCode = usePendingCode();
  const code = useObservable(pendingCode);
  useEffect(() => {
    if (code) {
      pendingCode.set(undefined);
      navigation.navigate('AppLink', { code });
    }
  }, [code, navigation, pendingCode]);
  return null;
}
