/** `locked` means that the phone is locked and Health's database is encrypted. */
export type HealthErrorCode = 'denied' | 'locked' | 'unreachable';

export class HealthError extends Error {
  override readonly name = 'HealthError';
  readonly code: HealthErrorCode;

  constructor(code: HealthErrorCode, options?: ErrorOptions) {
    super(`Health store call failed with code "${code}"`, options);
    this.code = code;
  }
}

export type BillingErrorCode = 'unreachable' | 'failed';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing call failed with code "${code}"`, options);
    this.code = code;
  }
}

export class StorageError extends Error {
  override readonly name = 'StorageError';
}
