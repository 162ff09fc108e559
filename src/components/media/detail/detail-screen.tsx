import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "~/components/error-state";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import type { MediaEntry } from "~/models/media-item";
import { MoreIcon } from "~/primitives/custom-icons";
import { IconButton } from "~/primitives/icon-button";
import { TextSkeleton } from "~/primitives/skeleton";
import { useSheet } from "~/state/sheet";
import { MediaActionSheet } from "../media-action-sheet";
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
			{entry ? (
				children
			) : (
				<Hero item={undefined} heightFraction={0.4}>
					<TextSkeleton width="60%" />
					<TextSkeleton width="40%" />
				</Hero>
			)}
		</Screen>
	);
}

function MenuButton({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return (
		<IconButton
			variant="overlay"
			icon={MoreIcon}
			label={t("common.moreOptions", { name: entry.item.title })}
			onPress={() => openSheet(<MediaActionSheet entry={entry} />)}
		/>
	);
}
