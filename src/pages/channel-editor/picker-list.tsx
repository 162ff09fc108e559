import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { MembershipRow } from "~/components/channels/membership-row";
import { ErrorState } from "~/components/error-state";
import { Artwork } from "~/components/media/artwork";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { MediaListRowSkeleton } from "~/components/media/media-list-row-skeleton";
import { getPagedListProps } from "~/components/paged-list-props";
import { ScreenScrollView, useScreenScrollProps } from "~/components/screen/screen-scroll";
import type { MediaEntry } from "~/models/media-item";
import type { PagedRows } from "~/queries/use-database-query";
import { useDraftEntries } from "./channel-form";
import { getEntryCaption } from "./entry-caption";

const POSTER_WIDTH = 40;
const SKELETON_ENTRIES = Array.from({ length: 8 }, () => null);

interface PickerListProps {
	results: PagedRows<MediaEntry>;
	emptyState: ReactNode;
}

export function PickerList({ results, emptyState }: PickerListProps): ReactNode {
	const scrollProps = useScreenScrollProps();
	const [draftEntries, setDraftEntries] = useDraftEntries();

	function renderRow(entry: MediaEntry | null): ReactNode {
		if (!entry) {
			return <MediaListRowSkeleton shape="portrait" artworkWidth={POSTER_WIDTH} />;
		}
		const otherEntries = draftEntries.filter(({ item }) => item.id !== entry.item.id);
		return (
			<MembershipRow
				title={entry.item.title}
				caption={getEntryCaption(entry)}
				leading={<Artwork item={entry.item} shape="portrait" width={POSTER_WIDTH} />}
				isMember={otherEntries.length < draftEntries.length}
				onChange={(isMember) => setDraftEntries(isMember ? [...otherEntries, entry] : otherEntries)}
			/>
		);
	}
	if (results.error || results.rows?.length === 0) {
		return (
			<ScreenScrollView>
				{results.error ? (
					<ErrorState error={results.error} onRetry={results.refetch} />
				) : (
					emptyState
				)}
			</ScreenScrollView>
		);
	}
	return (
		<FlashList<MediaEntry | null>
			key={results.listKey}
			{...scrollProps}
			{...getPagedListProps(results.setFirstVisibleIndex)}
			data={results.rows ?? SKELETON_ENTRIES}
			renderItem={({ item: entry }) => <DetailColumn>{renderRow(entry)}</DetailColumn>}
		/>
	);
}
