import type { Unsubscribe } from './types';

export interface System {
  platform: 'android' | 'ios';
  appVersion: string;
  /** The brand and model, such as "Google Pixel 8". */
  modelName: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  getDecimalSeparator(): string;
  /** 0–100, or null when the level is unknown. */
  getBatteryPercent(): Promise<number | null>;
  /** Reports whether a screen reader is running, at first and on each change. */
  watchScreenReader(listener: (isEnabled: boolean) => void): Unsubscribe;
  /** Themes what the system draws in the app: dialogs, menus and Android's navigation bar. */
  setColorScheme(colorScheme: 'dark' | 'light' | 'system'): void;
  /** Opens a web page in the phone's browser. Rejects when there is none. */
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): Promise<void>;
}
