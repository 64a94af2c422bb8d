import type { Language } from '@/domain/language';
import type { CoreServices } from '@/services/coreServices';

/** Returns the `language` parameter of content requests. */
export function getContentLanguage({ settingsStore }: CoreServices): Language {
  return settingsStore.getState().language ?? 'en';
}
