/** Fire-and-forget feedback: no method throws. */
export interface Haptics {
  notifySuccess(): void;
  notifyWarning(): void;
  notifyTap(): void;
}
