import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ChannelActionSheet } from "~/components/channels/channel-action-sheet";
import { ChannelCover } from "~/components/channels/channel-cover";
import { NewChannelSheet } from "~/components/channels/new-channel-sheet";
import { Section } from "~/components/section";
import { Tile } from "~/components/tile";
import type { ChannelSummary } from "~/models/channel";
import { Button } from "~/primitives/button";
import { AddIcon, ChannelIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";
import { HomeCard } from "./home-card";

const COVER_SIZE = 108;

export function ChannelRow({ channels }: { channels: ChannelSummary[] }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const openNewChannelSheet = (): void => openSheet(<NewChannelSheet />);

	if (channels.length === 0) {
		return (
			<Section title={t("channels.title")}>
				<HomeCard
					icon={ChannelIcon}
					title={t("channels.invitation.title")}
					caption={t("channels.invitation.message")}
					onPress={openNewChannelSheet}
				/>
			</Section>
		);
	}
	return (
		<Section
			title={t("channels.title")}
			action={
				<Button
					size="small"
					icon={AddIcon}
					label={t("channels.new")}
					onPress={openNewChannelSheet}
				/>
			}
		>
			<ScrollView horizontal showsHorizontalScrollIndicator={false}>
				<View style={styles.tiles}>
					{channels.map((channel) => (
						<ChannelTile key={channel.id} channel={channel} />
					))}
				</View>
			</ScrollView>
		</Section>
	);
}

function ChannelTile({ channel }: { channel: ChannelSummary }): ReactNode {
	const { t } = useTranslation();
	const caption = t("sources.videoCount", { count: channel.videoCount });
	return (
		<View style={styles.tile}>
			<Tile
				title={channel.name}
				caption={caption}
				label={`${channel.name}, ${caption}`}
				actionSheet={<ChannelActionSheet channel={channel} />}
				onPress={() => router.navigate(`/channel/${channel.id}`)}
			>
				<ChannelCover items={channel.coverItems} size={COVER_SIZE} />
			</Tile>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	tiles: { flexDirection: "row", gap: theme.space(1.5), paddingHorizontal: theme.screenMargin },
	tile: { width: COVER_SIZE },
}));
