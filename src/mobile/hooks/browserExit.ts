/** A phone has no tab to close and no history of its own: every way out goes through the navigator. */
export function guardBrowserExit(_path: string, _mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
