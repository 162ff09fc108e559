import { t } from "i18next";
import type { ReactNode } from "react";
import { regrantLocalFolder } from "~/domain/sources/local-folders";
import type { ErrorCode } from "~/models/app-error";
import { isRemoteSource, type Source } from "~/models/source";
import { Button } from "~/primitives/button";
import { useWorkflow } from "~/queries/use-workflow";
import { openSourceForm } from "./source-navigation";

/** Describes the source's status, else `syncErrorCode`. Returns null if there is no problem. */
export function getSourceProblemText(
	source: Pick<Source, "type" | "status">,
	syncErrorCode: ErrorCode | null,
): string | null {
	switch (source.status) {
		case "ok":
			return syncErrorCode && t(`errors.${syncErrorCode}.title`);
		case "unreachable":
			return t("sources.unreachable");
		case "auth_failed":
			return t(isRemoteSource(source) ? "errors.auth_failed.title" : "errors.access_lost.title");
	}
}

interface SourceRecoveryButtonProps {
	source: Source;
	size?: "small" | "large";
}

/** Offers Sign in or Re-add to a source whose status is `auth_failed`. */
export function SourceRecoveryButton({
	source,
	size = "small",
}: SourceRecoveryButtonProps): ReactNode {
	const regrant = useWorkflow(regrantLocalFolder);
	if (source.status !== "auth_failed") {
		return null;
	}
	if (isRemoteSource(source)) {
		return (
			<Button size={size} label={t("sources.signIn")} onPress={() => openSourceForm(source)} />
		);
	}
	return (
		<Button
			size={size}
			label={t("sources.reAdd")}
			isBusy={regrant.isPending}
			onPress={() => regrant.mutate(source)}
		/>
	);
}
