import { resolveSave } from '../api/members';
import { useServices } from '../services/ServicesContext';
import { useAccess } from './useAccess';

// The idempotency keys of the requests that are still waiting for a response.
const pendingKeys = new Set();

/**
 * Stores the idempotency key of each save until its outcome is known, so that
 * closing the form or the app cannot lead to the same posting twice.
 */
export function useUnconfirmedSaves() {
  const { cacheStorage } = useServices();
  const { member } = useAccess();
  const prefix = `unconfirmedSave:${member?.id}:`;

  /** Runs sendRequest. A refusal settles key only if no earlier attempt is unconfirmed. */
  async function trackSave(key, sendRequest) {
    if (!member) {
      return sendRequest();
    }
    const isRetry = Boolean(await cacheStorage.getItem(prefix + key));
    pendingKeys.add(key);
    try {
      await cacheStorage.setItem(prefix + key, new Date().toISOString());
      const result = await sendRequest();
      await forgetSave(key);
      return result;
    } catch (error) {
      if (!isRetry && !error.isRetryable) {
        await forgetSave(key);
      }
      throw error;
    } finally {
      pendingKeys.delete(key);
    }
  }

  /** Resolves the saves other than ownKey, and returns the first that was saved: { sentAt, no }. */
  async function findEarlierSave(ownKey) {
    const keys = (await cacheStorage.getAllKeys())
      .filter(storageKey => storageKey.startsWith(prefix))
      .map(storageKey => storageKey.slice(prefix.length))
      .filter(key => key !== ownKey && !pendingKeys.has(key));
    for (const key of keys) {
      const { isSaved, no } = await resolveSave(key);
      const sentAt = await cacheStorage.getItem(prefix + key);
      await forgetSave(key);
      if (isSaved && sentAt) {
        return { sentAt, no };
      }
    }
    return null;
  }

  function forgetSave(key) {
    return cacheStorage.removeItem(prefix + key);
  }

  return { trackSave, findEarlierSave };
}
