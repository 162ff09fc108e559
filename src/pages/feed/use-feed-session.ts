import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { type FeedRequest, FeedSession } from "~/domain/feed/feed-session";
import { showErrorToast } from "~/primitives/toast";
import { useAppContext } from "~/state/app-context";

/** Plays `initialRequest` while the screen is focused. A covered feed holds no engine. */
export function useFeedSession(initialRequest: FeedRequest): FeedSession {
	const context = useAppContext();
	const isFocused = useIsFocused();
	const [session] = useState(() => new FeedSession(context, initialRequest, showErrorToast));

	useEffect(() => {
		if (!isFocused) {
			return;
		}
		session.start().catch(showErrorToast);
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState === "background") {
				session.pause();
			}
		});
		return () => {
			subscription.remove();
			session.stop();
		};
	}, [session, isFocused]);

	return session;
}
