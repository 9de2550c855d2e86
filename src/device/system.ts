export interface System {
  platform: 'android' | 'ios';
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  getDecimalSeparator(): string;
  /** 0–100, or null when the level is unknown. */
  getBatteryPercent(): Promise<number | null>;
  hideSplashScreen(): Promise<void>;
}
