import "~/theme/configure-unistyles";
import "~/translations/configure-i18next";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppRoot } from "~/components/app-root/app-root";
import type { AppContext } from "~/domain/app-context";

const routeContext = require.context("./app");

/** Starts the app. `createContext` runs at launch, and again on Retry if it fails. */
export function registerApp(createContext: () => Promise<AppContext>): void {
	void preventAutoHideAsync();
	registerRootComponent(() => (
		<AppRoot createContext={createContext}>
			<ExpoRoot context={routeContext} />
		</AppRoot>
	));
}
