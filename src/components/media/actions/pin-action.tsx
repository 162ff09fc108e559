import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { setFolderPinned } from "~/domain/library/pinned-folders";
import type { BrowseLocation } from "~/models/browse-scope";
import { PinIcon } from "~/primitives/custom-icons";
import { useIsFolderPinned } from "~/queries/library";
import { useWorkflow } from "~/queries/use-workflow";
import type { MediaAction } from "./media-action";

export function usePinAction(location: BrowseLocation): MediaAction {
	const { t } = useTranslation();
	const { data: isPinned } = useIsFolderPinned(location);
	const { mutate } = useWorkflow(setFolderPinned);
	return {
		icon: PinIcon,
		iconVariant: isPinned ? "bold" : "linear",
		label: t(isPinned ? "media.unpin" : "media.pin"),
		onPress: () => mutate({ ...location, isPinned: !isPinned }),
	};
}

export function PinAction(location: BrowseLocation): ReactNode {
	return <ActionRow {...usePinAction(location)} />;
}
