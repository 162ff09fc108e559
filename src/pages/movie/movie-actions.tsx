import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFavouriteAction } from "~/components/media/actions/favourite-action";
import { useWatchedAction } from "~/components/media/actions/watched-action";
import type { MediaEntry } from "~/models/media-item";
import { CaptionedButton } from "./captioned-button";

export function MovieActions({ entry }: { entry: MediaEntry }): ReactNode {
	return (
		<View style={styles.row}>
			<FavouriteButton entry={entry} />
			<WatchedButton entry={entry} />
		</View>
	);
}

function FavouriteButton({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	return <CaptionedButton {...useFavouriteAction(entry)} caption={t("media.favourite")} />;
}

function WatchedButton({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	return (
		<CaptionedButton {...useWatchedAction(entry, !entry.isWatched)} caption={t("media.watched")} />
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
});
