import { openBrowserAsync } from 'expo-web-browser';

export type LegalPage = 'terms' | 'privacyPolicy';

/** The operator's terms of use and privacy policy. */
export interface LegalPages {
  /** The app shows no link to a page without a URL. */
  urls: Record<LegalPage, string | undefined>;
  openUrl(url: string): Promise<unknown>;
}

export function createBrowserLegalPages(urls: LegalPages['urls']): LegalPages {
  return { urls, openUrl: (url) => openBrowserAsync(url) };
}
