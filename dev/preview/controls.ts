import type { Language } from '@/locales';

/** Lets browser tests reach a screen or a language directly. Exposed as `window.sternaPreview`. */
export interface PreviewControls {
  isReady(): boolean;
  navigate(screenName: string, params?: object): void;
  setLanguage(language: Language | null): void;
  setFontScale(scale: number): void;
}

declare global {
  interface Window {
    sternaPreview: PreviewControls;
    /** Set before the page loads to use another server than that of `npm run dev`. */
    sternaApiUrl?: string;
  }
}
