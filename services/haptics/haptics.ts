/** Fire-and-forget feedback. A device without a haptic engine does nothing. */
export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
  playSelection(): void;
}
