/** The platform's keychain. Values are never empty. */
export interface SecretStore {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}
