import type { QueryClient } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";
import type { AppContext } from "~/domain/app-context";
import { runLaunchTasks } from "~/domain/launch-tasks";
import { showErrorToast } from "~/primitives/toast";
import { reloadArtworkOnChanges } from "~/queries/artwork";
import { createQueryClient } from "~/queries/query-client";
import { type AtomStore, createAtomStore } from "~/state/preferences";
import { loadAppFonts } from "~/theme/load-fonts";

type Startup =
	| { status: "pending" }
	| { status: "failed"; retry(): void }
	| { status: "ready"; context: AppContext; atomStore: AtomStore; queryClient: QueryClient };

async function startApp(createContext: () => Promise<AppContext>): Promise<Startup> {
	const [context] = await Promise.all([createContext(), loadAppFonts()]);
	const atomStore = await createAtomStore(context.preferenceStore);
	const queryClient = createQueryClient(context.database, showErrorToast);
	reloadArtworkOnChanges(queryClient, context);
	runLaunchTasks(context).catch(showErrorToast);
	return { status: "ready", context, atomStore, queryClient };
}

export function useStartup(createContext: () => Promise<AppContext>): Startup {
	const [startup, setStartup] = useState<Startup>({ status: "pending" });
	const isPending = startup.status === "pending";

	useEffect(() => {
		if (!isPending) {
			hideSplashScreen();
			return;
		}
		startApp(createContext).then(setStartup, (error: unknown) => {
			console.error("Startup failed", error);
			setStartup({ status: "failed", retry: () => setStartup({ status: "pending" }) });
		});
	}, [isPending, createContext]);

	return startup;
}
