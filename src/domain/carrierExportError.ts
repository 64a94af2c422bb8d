type CarrierExportErrorCode =
  'tooLarge' | 'unreadable' | 'notUtf8' | 'missingColumns' | 'noInvoices' | 'ambiguousDates';

/** Rejects a whole file. `value` is the text that the message to the user quotes. */
export class CarrierExportError extends Error {
  constructor(
    readonly code: CarrierExportErrorCode,
    readonly value = '',
  ) {
    super(`Carrier export rejected with code ${code} and value "${value}"`);
    this.name = 'CarrierExportError';
  }
}
