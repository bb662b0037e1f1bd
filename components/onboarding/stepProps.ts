export interface StepProps {
  isReplay: boolean;
  /** Saves the step and advances, or finishes on the last step. A failure stays on the step. */
  onContinue: () => Promise<void>;
}
