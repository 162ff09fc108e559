import { t } from "i18next";
import { type ReactNode, use, useEffect, useState } from "react";
import { getSourceProblemText } from "~/components/source-status";
import type { SyncState } from "~/domain/sync/sync-state";
import type { Source } from "~/models/source";
import { Text } from "~/primitives/text";
import { ScreenFocusContext } from "~/state/screen-focus";
import { formatTimeAgo } from "~/translations/format-text";

const CLOCK_INTERVAL_MS = 30_000;

interface SourceStatusLineProps {
	source: Source;
	errorCode: SyncState["errorCode"];
}

export function SourceStatusLine({ source, errorCode }: SourceStatusLineProps): ReactNode {
	const nowMs = useCurrentTimeMs();
	const problem = getSourceProblemText(source, errorCode);
	const needsAction = source.status === "auth_failed";
	return (
		<Text variant="caption" color={needsAction ? "error" : "secondaryText"}>
			{needsAction ? problem : describeLastSync(source.lastSyncAt, problem, nowMs)}
		</Text>
	);
}

function describeLastSync(lastSyncAt: Date | null, problem: string | null, nowMs: number): string {
	if (!lastSyncAt) {
		return problem ?? t("sources.neverSynced");
	}
	const timeAgo = formatTimeAgo(lastSyncAt, nowMs);
	return problem
		? t("sources.problemSyncedAgo", { problem, timeAgo })
		: t("sources.syncedAgo", { timeAgo });
}

/** Stops while another screen covers the caller, so that nothing renders behind the Player. */
function useCurrentTimeMs(): number {
	const isFocused = use(ScreenFocusContext);
	const [nowMs, setNowMs] = useState(Date.now);
	useEffect(() => {
		if (isFocused) {
			setNowMs(Date.now());
			const intervalId = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
			return () => clearInterval(intervalId);
		}
	}, [isFocused]);
	return nowMs;
}
