import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddSourceButton } from "~/components/add-source-button";
import { EmptyState } from "~/components/empty-state";
import { ErrorState } from "~/components/error-state";
import { openPlayer } from "~/components/media/media-navigation";
import { MediaRow } from "~/components/media/media-row";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { Button } from "~/primitives/button";
import { VideoIcon } from "~/primitives/icons";
import { LogoIcon } from "~/primitives/logo";
import { useContinueEntries } from "~/queries/media-entries";
import { useSourceSummaries } from "~/queries/sources";

const ROW_ENTRY_LIMIT = 20;

export function HomePage(): ReactNode {
	const { t } = useTranslation();
	const { data: continueEntries } = useContinueEntries(ROW_ENTRY_LIMIT);
	return (
		<Screen title={t("home.title")} isTabRoot backdropItem={continueEntries?.[0]?.item}>
			<ScreenScrollView>
				<HomeContent />
			</ScreenScrollView>
		</Screen>
	);
}

function HomeContent(): ReactNode {
	const { t } = useTranslation();
	const sources = useSourceSummaries();
	const { data: continueEntries } = useContinueEntries(ROW_ENTRY_LIMIT);

	if (sources.error) {
		return <ErrorState error={sources.error} onRetry={sources.refetch} />;
	}
	if (sources.data?.length === 0) {
		return (
			<EmptyState
				icon={LogoIcon}
				iconSize={88}
				title={t("home.welcome.title")}
				message={t("home.welcome.message")}
			>
				<AddSourceButton />
			</EmptyState>
		);
	}
	if (sources.data && continueEntries?.length === 0) {
		return (
			<EmptyState
				icon={VideoIcon}
				title={t("home.nothingStarted.title")}
				message={t("home.nothingStarted.message")}
			>
				<Button
					label={t("home.nothingStarted.action")}
					onPress={() => router.navigate("/sources")}
				/>
			</EmptyState>
		);
	}
	return (
		<MediaRow
			title={t("home.continue")}
			entries={continueEntries}
			shape="landscape"
			onEntryPress={({ item }) => openPlayer({ mediaId: item.id })}
		/>
	);
}
