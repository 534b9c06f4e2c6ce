import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { client } from '../api/client';
import { holdReads, invalidateResources } from '../api/queryClient';
import { openSocket } from '../api/socket';
import { useServices } from '../services/ServicesContext';
import { selectMember, useSessionStore } from '../store/sessionStore';
import { useOnForeground } from './useOnForeground';
import { refreshProfile } from './useSession';

const BATCH_DELAY_MS = 150;
const MAX_BATCH_DELAY_MS = 700;
const RECONNECT_DELAY_MS = 5000;
const MAX_READ_HOLD_MS = 2000;

/** Keeps the open screen and the member's permissions current. */
export function useLiveUpdates() {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore(session => session.token);
  const companyId = useSessionStore(
    session => selectMember(session)?.companyId,
  );
  const enqueueChanges = useChangeBatch();

  const handleChange = useEffectEvent(event => enqueueChanges(event.resources));
  // Events are not replayed, so whatever changed without a socket is unknown.
  const refetchAll = useCallback(() => {
    refreshProfile();
    queryClient.invalidateQueries();
  }, [queryClient]);

  useEffect(() => {
    if (!companyId) {
      return undefined;
    }
    const socket = openSocket(apiUrl, { token, companyId });
    let reconnectTimer;
    const stopSyncing = syncOnConnect(socket, refetchAll);
    socket.on('changed', event => handleChange(event));
    socket.on('profileChanged', refreshProfile);
    // The request's outcome also tells the offline banner whether the server is gone.
    socket.on('disconnect', refreshProfile);
    socket.on('connect_error', () => {
      // Socket.IO reconnects by itself unless the server refused the handshake.
      if (!socket.active) {
        refreshProfile();
        reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(reconnectTimer);
      stopSyncing();
      socket.off();
      socket.disconnect();
    };
  }, [apiUrl, token, companyId, refetchAll]);

  useOnForeground(() => token && refetchAll());

  useEffect(() => {
    const { response } = client.interceptors;
    const interceptorId = response.use(null, refreshProfileIfForbidden);
    return () => response.eject(interceptorId);
  }, []);
}

/**
 * Holds the first reads until socket has connected, so that they miss no change and
 * need no repeat. If it fails or is slow they are sent anyway; every later connection
 * calls refetchAll. Returns the clean-up function.
 */
function syncOnConnect(socket, refetchAll) {
  const releaseReads = holdReads();
  const holdTimer = setTimeout(sendFirstReads, MAX_READ_HOLD_MS);
  let isHolding = true;

  function stopHolding() {
    isHolding = false;
    clearTimeout(holdTimer);
    releaseReads();
  }

  function sendFirstReads() {
    if (isHolding) {
      stopHolding();
      refreshProfile();
    }
  }

  socket.on('connect', () => (isHolding ? sendFirstReads() : refetchAll()));
  socket.on('connect_error', sendFirstReads);
  return stopHolding;
}

/** Returns a function that collects changed resources, and invalidates a burst of them once. */
function useChangeBatch() {
  const queryClient = useQueryClient();
  const pendingResources = useRef(new Set());
  const flushChanges = useDebouncedCallback(
    () => {
      const resources = [...pendingResources.current];
      pendingResources.current.clear();
      invalidateResources(queryClient, resources);
      if (resources.includes('company')) {
        refreshProfile();
      }
    },
    BATCH_DELAY_MS,
    { maxWait: MAX_BATCH_DELAY_MS },
  );

  return function enqueueChanges(resources) {
    resources.forEach(resource => pendingResources.current.add(resource));
    flushChanges();
  };
}

function refreshProfileIfForbidden(error) {
  if (error.status === 403) {
    refreshProfile();
  }
  throw error;
}
