import { atom, createStore, type WritableAtom } from "jotai";
import type { ZodType } from "zod";
import type { PreferenceStore } from "~/services/preference-store";

export type AtomStore = ReturnType<typeof createStore>;

const preferenceStoreAtom = atom<PreferenceStore | null>(null);
const serializedEntriesAtom = atom<Record<string, string>>({});

/** Creates the jotai store with every preference loaded, so that the first render has them. */
export async function createAtomStore(preferenceStore: PreferenceStore): Promise<AtomStore> {
	const store = createStore();
	store.set(preferenceStoreAtom, preferenceStore);
	store.set(serializedEntriesAtom, await preferenceStore.loadEntries());
	return store;
}

/** Creates an atom that is saved under `key`. `schema` supplies the default through `catch`. */
export function createPreferenceAtom<Value>(
	key: string,
	schema: ZodType<Value>,
): WritableAtom<Value, [Value], Promise<void>> {
	const jsonAtom = atom((get) => get(serializedEntriesAtom)[key] ?? "null");
	return atom(
		(get) => schema.parse(JSON.parse(get(jsonAtom))),
		async (get, set, value) => {
			const json = JSON.stringify(value);
			set(serializedEntriesAtom, (entries) => ({ ...entries, [key]: json }));
			await get(preferenceStoreAtom)?.saveEntry(key, json);
		},
	);
}
