let onBack: ((event: PopStateEvent) => void) | undefined;

// The router follows the browser's back button without asking the screen, so this has to hear of it first.
window.addEventListener('popstate', (event) => onBack?.(event), { capture: true });

/** Asks before a reload, a closed tab or the browser's back button, until the returned function is called. */
export function guardBrowserExit(path: string, mayLeave: () => Promise<boolean>): () => void {
  const askBeforeUnload = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', askBeforeUnload);

  onBack = async (event) => {
    if (!event.isTrusted || window.location.pathname === path) return;
    event.stopImmediatePropagation();
    // The address has changed already: either let the router catch up, or put it back.
    if (await mayLeave()) window.dispatchEvent(new PopStateEvent('popstate', { state: event.state }));
    else window.history.forward();
  };

  return () => {
    window.removeEventListener('beforeunload', askBeforeUnload);
    onBack = undefined;
  };
}
