import type { KeyboardEvent } from 'react';

/** react-native-web lets the space bar press only buttons, but check boxes and radios need it too. */
export function spaceKeyProps(press?: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press?.();
    },
  };
}
