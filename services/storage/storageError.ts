export class StorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Failed to save the record "${key}"`, { cause });
    this.name = 'StorageError';
  }
}
