import { createContext, use } from "react";
import { UnistylesRuntime } from "react-native-unistyles";
import type { Theme } from "./themes";

export const ThemeContext = createContext<Theme | null>(null);

/**
 * Returns the theme for props that are not styles. It replaces `useUnistyles`,
 * which misses a theme change between a component's first render and its commit.
 */
export function useTheme(): Theme {
	return use(ThemeContext) ?? UnistylesRuntime.getTheme();
}
