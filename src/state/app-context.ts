import { createContext, use } from "react";
import type { AppContext } from "~/domain/app-context";

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
	const context = use(AppContextProvider);
	if (!context) {
		throw new Error("useAppContext was called outside AppContextProvider");
	}
	return context;
}
