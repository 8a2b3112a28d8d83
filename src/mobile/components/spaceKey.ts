/** A phone's own keyboard support presses every kind of control. */
export function spaceKeyProps(_press?: () => void): object {
  return {};
}
