const PREFIX_LENGTH = 5;

/** Returns the 2 letters and the first 3 digits: all that a lookup reveals of an invoice. */
export function getCloudPrizePrefix(invoiceNumber: string): string {
  return invoiceNumber.slice(0, PREFIX_LENGTH);
}

/** Maps each number in `prizes` to the highest amount that lists it. */
export function indexCloudPrizeAmounts(
  prizes: readonly { amountTwd: number; numbers: string[] }[],
): Map<string, number> {
  const amountsByNumber = new Map<string, number>();
  for (const { amountTwd, numbers } of prizes) {
    for (const number of numbers) {
      amountsByNumber.set(number, Math.max(amountTwd, amountsByNumber.get(number) ?? 0));
    }
  }
  return amountsByNumber;
}
