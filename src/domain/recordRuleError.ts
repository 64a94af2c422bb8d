type RecordRule = 'duplicateCarrierCode' | 'carrierLimit' | 'duplicateInvoiceNumber';

/** A write that conflicts with the stored records. Forms show it as a field error. */
export class RecordRuleError extends Error {
  readonly rule: RecordRule;

  constructor(rule: RecordRule, message: string) {
    super(message);
    this.name = 'RecordRuleError';
    this.rule = rule;
  }
}
