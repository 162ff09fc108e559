/** Key-value storage for small saved choices. */
export interface PreferenceStore {
	loadEntries(): Promise<Record<string, string>>;
	saveEntry(key: string, value: string): Promise<void>;
}
