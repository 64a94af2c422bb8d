import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import type { InvoiceResult } from '@/domain/invoiceResult';
import { SUFFIX_LENGTH } from '@/domain/prize';
import type { TextVariant } from '@/theme';

const LETTER_COUNT = 2;

interface InvoiceNumberProps {
  number: string;
  result: InvoiceResult;
  variant?: TextVariant;
}

/** Marks the matching digits of a win, and otherwise the suffix that decides the result. */
export function InvoiceNumber({ number, result, variant }: InvoiceNumberProps): ReactElement {
  const isWon = result.status === 'won';
  const markedDigitCount = isWon ? result.matchedDigitCount : SUFFIX_LENGTH;

  return (
    <Text variant={variant} font="mono" color="textMuted">
      {`${number.slice(0, LETTER_COUNT)} ${number.slice(LETTER_COUNT, -markedDigitCount)}`}
      <Text color={isWon ? 'prize' : 'text'}>{number.slice(-markedDigitCount)}</Text>
    </Text>
  );
}
