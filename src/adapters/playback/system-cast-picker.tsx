import { VideoAirPlayButton } from "expo-video";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import type { CastButtonProps, CastPicker } from "~/services/cast-picker";

function AirPlayButton({ label, color, size }: CastButtonProps): ReactNode {
	return (
		<VideoAirPlayButton
			accessibilityLabel={label}
			tint={color}
			prioritizeVideoDevices
			style={{ width: size, height: size }}
		/>
	);
}

/** Android mirrors the screen, because the Cast SDK needs a receiver that Google hosts. */
export const systemCastPicker: CastPicker =
	Platform.OS === "ios"
		? { Button: AirPlayButton }
		: { open: () => Linking.sendIntent("android.settings.CAST_SETTINGS") };
