const handlers = new Set();
let isRegistered = false;

export const pushService = {
  register(token) {
    isRegistered = Boolean(token);
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

// Emits a test message, from a test or the browser's console.
window.emitPushMessage = values => {
  const message = {
    id: crypto.randomUUID(),
    title: 'Deneme bildirimi',
    body: 'Bu bildirim önizlemeden gönderildi.',
    ...values,
  };
  if (isRegistered) {
    handlers.forEach(handler => handler(message));
  }
};
