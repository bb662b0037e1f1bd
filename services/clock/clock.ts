export interface Clock {
  getNow(): Date;
  /** Returns the system's current IANA zone, which `Date` may not reflect yet on Hermes. */
  getTimeZone(): string | null;
  /** Makes `Date` follow the system's current zone. On Hermes this reloads the app. */
  applyTimeZone(): Promise<void>;
}
