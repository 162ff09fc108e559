import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddSourceButton } from "~/components/add-source-button";
import { EmptyState } from "~/components/empty-state";
import { ErrorState } from "~/components/error-state";
import { MediaRow } from "~/components/media/media-row";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { SyncRefreshControl } from "~/components/sync-refresh-control";
import type { HomeRows } from "~/domain/recommendations/home-rows";
import type { ChannelSummary } from "~/models/channel";
import { Button } from "~/primitives/button";
import { ChevronIcon } from "~/primitives/icons";
import { LogoIcon } from "~/primitives/logo";
import { useChannelSummaries } from "~/queries/channels";
import { useHomeRows } from "~/queries/home";
import { ChannelRow } from "./channel-row";
import { PickForMeCard } from "./pick-for-me-card";
import { PinnedRootTile } from "./pinned-root-tile";

export function HomePage(): ReactNode {
	const { t } = useTranslation();
	const { data: rows } = useHomeRows();
	const firstEntry =
		rows && (rows.continueEntries[0] ?? rows.nextUpEntries[0] ?? rows.recentlyAddedEntries[0]);
	return (
		<Screen title={t("home.title")} isTabRoot backdropItem={firstEntry?.item}>
			<ScreenScrollView refreshControl={<SyncRefreshControl />}>
				<HomeContent />
			</ScreenScrollView>
		</Screen>
	);
}

function HomeContent(): ReactNode {
	const { t } = useTranslation();
	const { playEntry } = useMediaNavigation();
	const rows = useHomeRows();
	const channels = useChannelSummaries();
	const failedQuery = [rows, channels].find((query) => query.isError);

	if (failedQuery) {
		return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
	}
	if (!rows.data || !channels.data) {
		return (["landscape", "portrait"] as const).map((shape) => (
			<MediaRow key={shape} title="" entries={undefined} shape={shape} onEntryPress={playEntry} />
		));
	}
	if (!rows.data.hasSources) {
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
	return <HomeSections rows={rows.data} channels={channels.data} />;
}

function HomeSections({
	rows,
	channels,
}: {
	rows: HomeRows;
	channels: ChannelSummary[];
}): ReactNode {
	const { t } = useTranslation();
	const { openEntry, playEntry } = useMediaNavigation();
	return (
		<>
			<MediaRow
				title={t("home.continue")}
				action={<SeeAllButton href="/continue" />}
				entries={rows.continueEntries}
				shape="landscape"
				onEntryPress={playEntry}
			/>
			<MediaRow
				title={t("home.nextUp")}
				entries={rows.nextUpEntries}
				shape="landscape"
				onEntryPress={playEntry}
			/>
			<PickForMeCard />
			<ChannelRow channels={channels} />
			<MediaRow
				title={t("home.pinnedFolders")}
				leadingTiles={rows.pinnedRoots.map((root) => (
					<PinnedRootTile key={root.source.id} {...root} />
				))}
				entries={rows.pinnedEntries}
				shape="portrait"
				onEntryPress={openEntry}
			/>
			<MediaRow
				title={t("home.favourites")}
				action={<SeeAllButton href="/favourites" />}
				entries={rows.favouriteEntries}
				shape="portrait"
				onEntryPress={(entry) => openEntry(entry, { type: "favourites" })}
			/>
			<MediaRow
				title={t("home.recentlyAdded")}
				entries={rows.recentlyAddedEntries}
				shape="portrait"
				onEntryPress={openEntry}
			/>
		</>
	);
}

function SeeAllButton({ href }: { href: "/continue" | "/favourites" }): ReactNode {
	const { t } = useTranslation();
	return (
		<Button
			size="small"
			icon={ChevronIcon}
			iconPosition="end"
			label={t("home.seeAll")}
			onPress={() => router.navigate(href)}
		/>
	);
}
