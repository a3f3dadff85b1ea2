const listeners: (() => boolean)[] = [];

function onKeyDown({ key, repeat, isComposing }: KeyboardEvent): void {
  if (key === 'Escape' && !repeat && !isComposing) listeners.findLast(listener => listener());
}

// A TextInput stops its keys from bubbling.
document.addEventListener('keydown', onKeyDown, { capture: true });

/** Escape. The latest listener is asked first, and true keeps the key from the rest. */
export function onDismissKey(listener: () => boolean): () => void {
  listeners.push(listener);
  return () => {
    listeners.splice(listeners.indexOf(listener), 1);
  };
}

/** Has the browser ask before the page is closed or reloaded. */
export function askBeforeUnload(): (() => void) | undefined {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
