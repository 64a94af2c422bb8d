import { type ReactElement, useState } from 'react';

import { createI18n, getDeviceLanguage } from '@/i18n/createI18n';

import { FailureScreen } from './FailureScreen';
import { LanguageProvider } from './LanguageProvider';

interface StartupFailureProps {
  onRetry(): void;
}

/** Uses the device's language, because the chosen one is in the database that failed to open. */
export function StartupFailure({ onRetry }: StartupFailureProps): ReactElement {
  const [i18n] = useState(() => createI18n(getDeviceLanguage()));

  return (
    <LanguageProvider i18n={i18n}>
      <FailureScreen kind="startup" onRetry={onRetry} />
    </LanguageProvider>
  );
}
