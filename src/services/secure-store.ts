/** The system keychain. A key consists of letters, digits, `_`, `.` and `-`. */
export interface SecureStore {
	/** Returns null if nothing is stored under `key`. */
	getSecret(key: string): Promise<string | null>;
	setSecret(key: string, secret: string): Promise<void>;
	/** A missing `key` is not an error. */
	deleteSecret(key: string): Promise<void>;
}
