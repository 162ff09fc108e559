import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "~/components/error-state";
import { MoreButton } from "~/components/more-button";
import { Screen } from "~/components/screen/screen";
import { HeaderOverHeroContext } from "~/components/screen/screen-header";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import type { MediaEntry } from "~/models/media-item";
import { MoreIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import { BlockSkeleton, TextSkeleton } from "~/primitives/skeleton";
import { useSheet } from "~/state/sheet";
import { MediaActionSheet } from "../media-action-sheet";
import { DetailColumn } from "./detail-column";
import { Hero } from "./hero";

interface DetailScreenProps {
	/** Undefined while it loads. */
	entry: MediaEntry | undefined;
	error: Error | null;
	/** The scrolling content, shown once `entry` has loaded. It starts with a `Hero`. */
	children: ReactNode;
	onRetry(): void;
}

/** The frame of Movie Detail and Series, with their loading and error states. */
export function DetailScreen({ entry, error, children, onRetry }: DetailScreenProps): ReactNode {
	if (error) {
		return (
			<Screen title="">
				<ScreenScrollView>
					<ErrorState error={error} onRetry={onRetry} />
				</ScreenScrollView>
			</Screen>
		);
	}
	return (
		<Screen
			hasHero
			title={entry?.item.title ?? ""}
			backdropItem={entry?.item}
			actions={entry && <MenuButton entry={entry} />}
		>
			{entry ? children : <DetailSkeleton />}
		</Screen>
	);
}

function DetailSkeleton(): ReactNode {
	return (
		<>
			<Hero item={undefined} heightFraction={0.4}>
				<TextSkeleton width="60%" />
				<TextSkeleton width="40%" />
			</Hero>
			<DetailColumn hasMargins>
				<BlockSkeleton />
				<TextSkeleton width="100%" />
				<TextSkeleton width="100%" />
				<TextSkeleton width="70%" />
			</DetailColumn>
		</>
	);
}

function MenuButton({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const openActionSheet = (): void => openSheet(<MediaActionSheet entry={entry} />);
	if (!use(HeaderOverHeroContext)) {
		return <MoreButton name={entry.item.title} onPress={openActionSheet} />;
	}
	return (
		<IconButton
			variant="overlay"
			icon={MoreIcon}
			label={t("common.moreOptions", { name: entry.item.title })}
			onPress={openActionSheet}
		/>
	);
}
