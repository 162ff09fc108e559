import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TitleBar } from "~/components/playback/title-bar";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { IconButton } from "~/primitives/icon-button";
import { FillScreenIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { joinCaptionParts } from "~/translations/format-text";
import type { ContentFitProps } from "../player-props";
import { formatChapterName, formatEntryTitle, getChapterTitle } from "../player-text";
import { useChapterIndex, useTimeline } from "../use-timeline";
import { CastButton, PictureInPictureButton } from "./output-buttons";

export function TopBar({
	video,
	contentFit,
	onContentFitChange,
}: ContentFitProps & { video: LoadedVideo }): ReactNode {
	const { t } = useTranslation();
	const { entry } = video;
	const { chapters } = useTimeline(video);
	const chapterIndex = useChapterIndex(video);
	// After a series' title, the line has no room for the chapter's number.
	const chapterText = entry.seriesTitle
		? getChapterTitle(chapters[chapterIndex])
		: formatChapterName(chapters, chapterIndex);
	const caption = joinCaptionParts(entry.seriesTitle, chapterText ?? entry.item.year);
	const otherFit = contentFit === "contain" ? "cover" : "contain";

	return (
		<>
			<TitleBar title={formatEntryTitle(entry)} caption={caption}>
				<CastButton video={video} />
				<PictureInPictureButton video={video} />
				<IconButton
					icon={FillScreenIcon}
					iconVariant={contentFit === "cover" ? "bold" : "linear"}
					label={t(`player.fit.${otherFit}`)}
					onPress={() => onContentFitChange(otherFit)}
				/>
			</TitleBar>
			<PlaybackMethod video={video} />
		</>
	);
}

/** Names the compatibility player or a server's delivery. Renders nothing for a plain file in the system player. */
function PlaybackMethod({ video: { engineKind, stream } }: { video: LoadedVideo }): ReactNode {
	const { t } = useTranslation();
	const label =
		engineKind === "compat"
			? t("player.engine.compat.label")
			: stream.session && t(`player.delivery.${stream.session.delivery}`);
	return (
		label && (
			<View style={styles.method}>
				<Text variant="badge">{label}</Text>
			</View>
		)
	);
}

const styles = StyleSheet.create((theme) => ({
	method: {
		alignSelf: "flex-start",
		marginLeft: theme.space(7),
		marginTop: theme.space(0.25),
		paddingHorizontal: theme.space(1),
		paddingVertical: theme.space(0.5),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.divider,
	},
}));
