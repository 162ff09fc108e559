import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as AtomProvider } from "jotai";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import type { AppContext } from "~/domain/app-context";
import { AppContextProvider } from "~/state/app-context";
import { BackgroundTasks } from "./background-tasks";
import { FailureScreen } from "./failure-screen";
import { ThemeProvider } from "./theme-provider";
import { useStartup } from "./use-startup";

interface AppRootProps {
	createContext(): Promise<AppContext>;
	children: ReactNode;
}

/** Opens the database behind the splash screen, then provides the app's state to `children`. */
export function AppRoot({ createContext, children }: AppRootProps): ReactNode {
	const startup = useStartup(createContext);
	if (startup.status === "pending") {
		return null;
	}
	if (startup.status === "failed") {
		return <FailureScreen cause="startupFailure" onRetry={startup.retry} />;
	}
	return (
		<AppContextProvider value={startup.context}>
			<BackgroundTasks />
			<AtomProvider store={startup.atomStore}>
				<QueryClientProvider client={startup.queryClient}>
					<GestureHandlerRootView>
						<KeyboardProvider>
							<ThemeProvider>{children}</ThemeProvider>
						</KeyboardProvider>
					</GestureHandlerRootView>
				</QueryClientProvider>
			</AtomProvider>
		</AppContextProvider>
	);
}
