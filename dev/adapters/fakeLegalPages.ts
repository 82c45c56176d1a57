import type { LegalPages } from '../../src/adapters/legalPages';
import { showToast } from '../../src/hooks/toasts';

/** Development has no legal pages, so this shows the URL instead of loading it. */
export const fakeLegalPages: LegalPages = {
  urls: { terms: 'https://example.com/terms', privacyPolicy: 'https://example.com/privacy' },
  openUrl: async (url) => showToast('info', `A release build opens ${url}`),
};
