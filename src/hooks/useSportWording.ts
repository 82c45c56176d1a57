import { getWordingContext, type WordingContext } from '../i18n/sportWording';
import { useUser } from '../stores/sessionStore';

/** The i18next `context` for the user's own sport: `t('key', { context })`. */
export function useSportWording(): WordingContext {
  return getWordingContext(useUser().sport);
}
