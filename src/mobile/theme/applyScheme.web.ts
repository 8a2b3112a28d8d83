import { palettes, type Scheme } from './scheme';

/** Themes what the browser draws: scroll bars, pickers and the page behind the app. */
export function applyScheme(scheme: Scheme): void {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = palettes[scheme].page;
}
