import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { useSourceSummaries } from "~/queries/sources";
import { SourceRecoveryButton } from "../source-status";

interface RetryButtonProps {
	/** Undefined if the failed video is unknown. */
	sourceId: string | undefined;
	onRetry(): void;
}

/** While the source refuses the app, it offers Sign in or Re-add instead, and retries after that. */
export function RetryButton({ sourceId, onRetry }: RetryButtonProps): ReactNode {
	const { t } = useTranslation();
	const source = useSourceSummaries().data?.find(({ id }) => id === sourceId);
	const status = source?.status;
	const previousStatus = useRef(status);
	const retryPlayback = useEffectEvent(onRetry);

	useEffect(() => {
		if (previousStatus.current === "auth_failed" && status === "ok") {
			retryPlayback();
		}
		previousStatus.current = status;
	}, [status]);

	return source?.status === "auth_failed" ? (
		<SourceRecoveryButton source={source} size="large" />
	) : (
		<Button label={t("common.retry")} onPress={onRetry} />
	);
}
