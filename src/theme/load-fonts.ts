// One import per weight: the package's index would bundle all fourteen fonts.
import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_500Medium_Italic } from "@expo-google-fonts/rubik/500Medium_Italic";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { loadAsync } from "expo-font";

export function loadAppFonts(): Promise<void> {
	return loadAsync({
		Rubik_400Regular,
		Rubik_500Medium,
		Rubik_500Medium_Italic,
		Rubik_600SemiBold,
	});
}
