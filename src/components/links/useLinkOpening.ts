import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/**
 * Opens `url` after a confirmation. Without a connection, or after a failed attempt, it opens the
 * link by itself when the connection returns, for as long as the caller is mounted.
 */
export function useLinkOpening(url: string, onOpened: () => void) {
  const { networkMonitor, linkOpener } = useServices();
  const [status, setStatus] = useState<'checking' | 'confirming' | 'offline'>('checking');
  const isOpeningRef = useRef(false);

  const openUrl = async () => {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    try {
      await linkOpener.openUrl(url);
      onOpened();
    } catch {
      isOpeningRef.current = false;
      setStatus('offline');
    }
  };
  const openAfterReconnection = useEffectEvent(openUrl);

  useEffect(() => {
    void networkMonitor
      .isOffline()
      .then((isOffline) => setStatus(isOffline ? 'offline' : 'confirming'));
  }, [networkMonitor]);

  useEffect(() => {
    if (status !== 'offline') return;
    return networkMonitor.subscribe((isOffline) => {
      if (!isOffline) void openAfterReconnection();
    });
  }, [networkMonitor, status]);

  const confirmOpening = async () => {
    if (await networkMonitor.isOffline()) setStatus('offline');
    else await openUrl();
  };

  return { status, confirmOpening };
}
