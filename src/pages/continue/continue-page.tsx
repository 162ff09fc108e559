import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BrowseSourcesButton } from "~/components/browse-sources-button";
import { EmptyState } from "~/components/empty-state";
import { MediaGrid } from "~/components/media/media-grid";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { Screen } from "~/components/screen/screen";
import { VideoIcon } from "~/primitives/icons";
import { useContinueEntries } from "~/queries/home";

export function ContinuePage(): ReactNode {
	const { t } = useTranslation();
	const { playEntry } = useMediaNavigation();
	const entries = useContinueEntries();
	const emptyState = (
		<EmptyState
			icon={VideoIcon}
			title={t("home.nothingStarted.title")}
			message={t("home.nothingStarted.message")}
		>
			<BrowseSourcesButton />
		</EmptyState>
	);
	return (
		<Screen title={t("home.continue")} backdropItem={entries.rows?.[0]?.item}>
			<MediaGrid
				entries={entries}
				shape="landscape"
				emptyState={emptyState}
				onEntryPress={playEntry}
			/>
		</Screen>
	);
}
