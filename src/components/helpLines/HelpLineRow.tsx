import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Text } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import type { HelpLine } from '@/domain/helpLine';
import type { Tone } from '@/theme';

interface HelpLineRowProps {
  helpLine: HelpLine;
  tone: Tone;
}

export function HelpLineRow({
  helpLine: { number, purpose, hours },
  tone,
}: HelpLineRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const description = [t(`helpLines.purposes.${purpose}`), hours && t(`helpLines.hours.${hours}`)]
    .filter(Boolean)
    .join('\n');

  function startCall(): void {
    openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('helpLines.callFailed', { number }) }),
    );
  }

  return (
    <ListRow
      aria-label={`${t('helpLines.call', { number })}, ${description}`}
      title={<Text variant="subtitle">{number}</Text>}
      subtitle={description}
      trailing={<IconTile icon="call" tone={tone} />}
      onPress={startCall}
    />
  );
}
