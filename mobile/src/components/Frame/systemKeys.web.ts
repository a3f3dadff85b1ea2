const listeners: (() => boolean)[] = [];

document.addEventListener('keydown', ({ key, repeat, isComposing }) => {
  if (key === 'Escape' && !repeat && !isComposing) listeners.findLast(listener => listener());
});

/** Escape. The latest listener is asked first, and true keeps the key from the rest. */
export function onDismissKey(listener: () => boolean): () => void {
  listeners.push(listener);
  return () => {
    listeners.splice(listeners.indexOf(listener), 1);
  };
}

/** Has the browser ask before the page is closed or reloaded. */
export function askBeforeUnload(isUnsaved: () => boolean): (() => void) | undefined {
  const ask = (event: Event): void => {
    if (isUnsaved()) event.preventDefault();
  };
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
