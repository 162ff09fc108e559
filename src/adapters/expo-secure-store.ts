import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	deleteItemAsync,
	getItemAsync,
	type SecureStoreOptions,
	setItemAsync,
} from "expo-secure-store";
import type { SecureStore } from "~/services/secure-store";

/** Downloads and progress reports read secrets while the phone is locked. Backups get none. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStore: SecureStore = {
	getSecret: (key) => getItemAsync(key, OPTIONS),
	setSecret: (key, secret) => setItemAsync(key, secret, OPTIONS),
	deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
