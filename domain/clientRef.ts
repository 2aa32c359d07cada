import { DomainError } from './errors';

export function createClientRefReusedError(): DomainError {
  return new DomainError('client_ref_reused', 'This was already sent with different details. Check what was saved.');
}
