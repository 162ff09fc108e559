import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useAtomValue } from "jotai";
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { appearanceAtom, darkScreenCountAtom } from "~/state/appearance";
import { themes } from "~/theme/themes";
import { ThemeContext } from "~/theme/use-theme";

/** Applies the saved appearance to the styles, the root view and the system's bars and pickers. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
	const appearance = useAtomValue(appearanceAtom);
	const hasDarkScreen = useAtomValue(darkScreenCountAtom) > 0;
	const systemScheme = useColorScheme();
	const preferredScheme = appearance === "system" ? systemScheme : appearance;
	const themeName = hasDarkScreen || preferredScheme === "dark" ? "dark" : "light";
	const barStyle = themeName === "dark" ? "light" : "dark";

	useLayoutEffect(() => {
		Appearance.setColorScheme(appearance === "system" ? "auto" : appearance);
	}, [appearance]);

	useLayoutEffect(() => {
		UnistylesRuntime.setTheme(themeName);
		void setBackgroundColorAsync(themes[themeName].colors.background);
	}, [themeName]);

	return (
		<ThemeContext value={themes[themeName]}>
			<StatusBar style={barStyle} />
			<NavigationBar style={barStyle} />
			{children}
		</ThemeContext>
	);
}
