const MAX_EXACT_COUNT = 99;

/** The server stops counting just past MAX_EXACT_COUNT. */
export function formatUnreadCount(count) {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}
