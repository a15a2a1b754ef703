import type { Language } from '@/types/language';

/** The operating system's preferences, and the screens that it shows for the app. */
export interface System {
  appVersion: string | null;
  getLanguage(): Language;
  /** A hook for the text size setting; 1 is the default size. */
  useFontScale(): number;
  /** Shows a web page inside the app. */
  openWebPage(url: string): Promise<void>;
  /** Hands `url` to another app. Rejects if none handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
