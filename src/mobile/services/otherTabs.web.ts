export function onSaveElsewhere(listener: () => void) {
  window.addEventListener('storage', listener);
}
