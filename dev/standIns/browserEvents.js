function addWindowListener(eventNames, listener) {
  const controller = new AbortController();
  for (const name of eventNames) {
    window.addEventListener(name, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

export const network = {
  subscribe(onChange) {
    onChange(navigator.onLine);
    return addWindowListener(['online', 'offline'], () =>
      onChange(navigator.onLine),
    );
  },
};

// As on Android, only the latest subscriber handles a press.
const backHandlers = [];
addWindowListener(
  ['keyup'],
  event => event.key === 'Escape' && backHandlers.at(-1)?.(),
);

export const backButton = {
  subscribe(onPress) {
    backHandlers.push(onPress);
    return () => backHandlers.splice(backHandlers.indexOf(onPress), 1);
  },
};
