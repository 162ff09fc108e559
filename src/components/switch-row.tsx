import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { FADE_DURATION_MS } from "~/theme/themes";
import { ListRow } from "./list-row";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
	title: string;
	caption?: string;
	isOn: boolean;
	onChange(isOn: boolean): void;
}

/** A row that is one switch: a press anywhere on it toggles. */
export function SwitchRow({ title, caption, isOn, onChange }: SwitchRowProps): ReactNode {
	const thumbPosition = useAnimatedStyle(() => ({
		transform: [
			{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: FADE_DURATION_MS }) },
		],
	}));
	const toggle = (
		<View style={[styles.track, isOn && styles.activeTrack]}>
			<Animated.View style={thumbPosition}>
				<View style={[styles.thumb, isOn && styles.activeThumb]} />
			</Animated.View>
		</View>
	);
	return (
		<Pressable
			role="switch"
			aria-label={title}
			aria-checked={isOn}
			accessibilityHint={caption}
			onPress={() => onChange(!isOn)}
		>
			<ListRow title={title} caption={caption} trailing={toggle} />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: {
		width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
		alignItems: "flex-start",
		padding: TRACK_PADDING,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.track,
	},
	activeTrack: { backgroundColor: theme.colors.fill },
	thumb: {
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.secondaryText,
	},
	activeThumb: { backgroundColor: theme.colors.onFill },
}));
