/** Neither method rejects: a phone without a vibrator does nothing. */
export interface Haptics {
  /** A light tap that confirms a key, a toggle or a long press. */
  readonly playSelection: () => Promise<void>;
  /** A strong pattern that accompanies a get-off prompt. */
  readonly playAlert: () => Promise<void>;
}
