export interface StoredToken {
  /** The account that `token` belongs to, so that it is never used with another's local data. */
  accountId: string;
  token: string;
}

/** Secure storage for the bearer token. Every method rejects on failure. */
export interface TokenStore {
  getToken(): Promise<StoredToken | null>;
  saveToken(storedToken: StoredToken): Promise<void>;
  deleteToken(): Promise<void>;
}
