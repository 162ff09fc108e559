import { Appearance } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type Theme, themes } from "./themes";

declare module "react-native-unistyles" {
	interface UnistylesThemes {
		light: Theme;
		dark: Theme;
	}
}

StyleSheet.configure({
	themes,
	settings: { initialTheme: Appearance.getColorScheme() === "dark" ? "dark" : "light" },
});
