import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PreferenceStore } from "~/services/preference-store";

export const asyncPreferenceStore: PreferenceStore = {
	async loadEntries() {
		const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
		return Object.fromEntries(
			pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]])),
		);
	},
	saveEntry: (key, value) => AsyncStorage.setItem(key, value),
};
