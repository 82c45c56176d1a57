import { getAdapters } from '../../adapters/adapters';
import type { LegalPage } from '../../adapters/legalPages';
import { useAction } from '../../hooks/useAction';

const LEGAL_PAGES: LegalPage[] = ['terms', 'privacyPolicy'];

/** A link for each page whose URL this build has. */
export function useLegalLinks(): { page: LegalPage; openPage: () => void }[] {
  const { urls, openUrl } = getAdapters().legalPages;
  const opening = useAction(openUrl, { worksOffline: true });
  return LEGAL_PAGES.flatMap((page) => {
    const url = urls[page];
    return url ? { page, openPage: () => void opening.run(url) } : [];
  });
}
