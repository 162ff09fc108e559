import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { setFolderPinned } from "~/domain/library/pinned-folders";
import { PinIcon } from "~/primitives/custom-icons";
import { useIsFolderPinned } from "~/queries/library";
import { useWorkflow } from "~/queries/use-workflow";
import type { MediaAction } from "./media-action";

export function usePinAction(folderId: string): MediaAction {
	const { t } = useTranslation();
	const { data: isPinned } = useIsFolderPinned(folderId);
	const { mutate } = useWorkflow(setFolderPinned);
	return {
		icon: PinIcon,
		iconVariant: isPinned ? "bold" : "linear",
		label: t(isPinned ? "media.unpin" : "media.pin"),
		onPress: () => mutate({ folderId, isPinned: !isPinned }),
	};
}

export function PinAction({ folderId }: { folderId: string }): ReactNode {
	return <ActionRow {...usePinAction(folderId)} />;
}
