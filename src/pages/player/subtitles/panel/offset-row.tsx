import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import type { PlaybackSession } from "~/domain/playback/playback-session";
import { MAX_OFFSET_MS, OFFSET_STEP_MS } from "~/domain/subtitles/subtitle-state";
import { Icon, type IconComponent } from "~/primitives/icon";
import { AddIcon, MinusIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useChangeAnnouncement } from "~/primitives/use-change-announcement";
import { MIN_TOUCH_SIZE } from "~/theme/themes";
import { formatOffset } from "../subtitle-text";
import { useSubtitleState } from "../use-subtitle-state";

const REPEAT_INTERVAL_MS = 80;

export function OffsetRow({ session }: { session: PlaybackSession }): ReactNode {
	const { t } = useTranslation();
	const { subtitles } = session;
	const offsetMs = useSubtitleState(session, "offsetMs");
	useChangeAnnouncement(formatOffset(offsetMs));
	const stepper = (
		<>
			<StepButton
				icon={MinusIcon}
				label={t("subtitles.offset.decrease")}
				isDisabled={offsetMs <= -MAX_OFFSET_MS}
				onStep={() => subtitles.shiftOffset(-OFFSET_STEP_MS)}
			/>
			<Pressable
				accessibilityHint={t("subtitles.offset.resetHint")}
				onPress={() => subtitles.shiftOffset(-offsetMs)}
				style={[styles.touchTarget, styles.value]}
			>
				<Text variant="item" align="center" isTabular>
					{formatOffset(offsetMs)}
				</Text>
			</Pressable>
			<StepButton
				icon={AddIcon}
				label={t("subtitles.offset.increase")}
				isDisabled={offsetMs >= MAX_OFFSET_MS}
				onStep={() => subtitles.shiftOffset(OFFSET_STEP_MS)}
			/>
		</>
	);
	return <ListRow title={t("subtitles.offset.title")} actions={stepper} hasDivider={false} />;
}

interface StepButtonProps {
	icon: IconComponent;
	label: string;
	isDisabled: boolean;
	/** Called once for a tap, and repeatedly during a long press. */
	onStep(): void;
}

function StepButton({ icon, label, isDisabled, onStep }: StepButtonProps): ReactNode {
	const [isHeld, setIsHeld] = useState(false);
	const runStep = useEffectEvent(onStep);
	// A button that is disabled during a press can miss the end of that press.
	if (isHeld && isDisabled) {
		setIsHeld(false);
	}

	useEffect(() => {
		if (isHeld) {
			const timer = setInterval(() => runStep(), REPEAT_INTERVAL_MS);
			return () => clearInterval(timer);
		}
	}, [isHeld]);

	return (
		<Pressable
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onStep()}
			onLongPress={() => setIsHeld(true)}
			onPressOut={() => setIsHeld(false)}
			style={styles.touchTarget}
		>
			<View style={styles.stepButton}>
				<Icon icon={icon} />
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
	value: { minWidth: 112 },
	stepButton: {
		width: MIN_TOUCH_SIZE,
		height: 34,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface,
	},
}));
