export interface IdService {
  /** Returns a version 4 UUID. */
  createId(): string;
}
