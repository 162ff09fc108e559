import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OverlayBadge, OverlayLayer } from "~/components/playback/overlay-layer";
import { Icon } from "~/primitives/icon";
import { BrightnessIcon, FastForwardIcon, MutedIcon, VolumeIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import type { ContentFit } from "~/services/playback-engine";
import { formatRate } from "../player-text";

export type LevelKind = "brightness" | "volume";

export type Feedback =
	| { kind: "seek"; offsetSec: number }
	| { kind: "rate"; rate: number }
	| { kind: "fit"; contentFit: ContentFit }
	| { kind: LevelKind; level: number };

function getPlacement(feedback: Feedback): "top" | "left" | "right" {
	if (feedback.kind !== "seek") {
		return "top";
	}
	return feedback.offsetSec < 0 ? "left" : "right";
}

export function GestureFeedback({ feedback }: { feedback: Feedback }): ReactNode {
	styles.useVariants({ placement: getPlacement(feedback) });
	return (
		<OverlayLayer pointerEvents="none">
			<View style={styles.area}>
				<View>
					<OverlayBadge>
						<FeedbackContent feedback={feedback} />
					</OverlayBadge>
				</View>
			</View>
		</OverlayLayer>
	);
}

function FeedbackContent({ feedback }: { feedback: Feedback }): ReactNode {
	const { t } = useTranslation();
	switch (feedback.kind) {
		case "seek": {
			const seconds = `${feedback.offsetSec < 0 ? "−" : "+"}${Math.abs(feedback.offsetSec)}`;
			return (
				<Text variant="item" isTabular>
					{t("common.units.seconds", { seconds })}
				</Text>
			);
		}
		case "rate":
			return (
				<>
					<Text variant="item">{formatRate(feedback.rate)}</Text>
					<Icon icon={FastForwardIcon} variant="bold" size={18} />
				</>
			);
		case "fit":
			return <Text variant="item">{t(`player.fit.${feedback.contentFit}`)}</Text>;
		default: {
			const volumeIcon = feedback.level === 0 ? MutedIcon : VolumeIcon;
			return (
				<>
					<Icon icon={feedback.kind === "brightness" ? BrightnessIcon : volumeIcon} />
					<View style={styles.level}>
						<ProgressBar
							variant="overlay"
							fraction={feedback.level}
							label={t(`player.levels.${feedback.kind}.title`)}
						/>
					</View>
				</>
			);
		}
	}
}

const styles = StyleSheet.create((theme) => ({
	area: {
		flex: 1,
		variants: {
			placement: {
				top: { alignItems: "center", paddingTop: theme.space(7) },
				left: { alignItems: "flex-start", justifyContent: "center" },
				right: { alignItems: "flex-end", justifyContent: "center" },
			},
		},
	},
	level: { width: 128 },
}));
