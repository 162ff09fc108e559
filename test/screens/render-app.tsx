import "~/theme/configure-unistyles";
import "~/translations/configure-i18next";
import { renderRouter } from "expo-router/testing-library";
import { AppRoot } from "~/components/app-root/app-root";
import type { AppContext } from "~/domain/app-context";

/** Renders the real routes at `initialUrl`. A function as `context` controls the outcome of startup. */
export async function renderApp(
	context: AppContext | (() => Promise<AppContext>),
	initialUrl = "/",
) {
	const createContext = typeof context === "function" ? context : async () => context;
	await renderRouter("src/app", {
		initialUrl,
		wrapper: ({ children }) => <AppRoot createContext={createContext}>{children}</AppRoot>,
	});
}
