import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { removeFromContinue } from "~/domain/playback/continue-watching";
import { RemoveIcon } from "~/primitives/icons";
import { useWorkflow } from "~/queries/use-workflow";

export function RemoveFromContinueAction({ mediaId }: { mediaId: string }): ReactNode {
	const { t } = useTranslation();
	const { mutate } = useWorkflow(removeFromContinue);
	return (
		<ActionRow
			icon={RemoveIcon}
			label={t("home.removeFromContinue")}
			onPress={() => mutate(mediaId)}
		/>
	);
}
