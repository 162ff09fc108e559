import Constants from "expo-constants";
import { modelName } from "expo-device";
import { Platform } from "react-native";
import type { DeviceInfo } from "~/services/device-info";
import { AV_PLAYER_PROFILE, EXO_PLAYER_PROFILE } from "./playback/player-profiles";

export const expoDeviceInfo: DeviceInfo = {
	appVersion: Constants.expoConfig?.version ?? "0.0.0",
	modelName: modelName ?? Platform.OS,
	playerProfile: Platform.OS === "ios" ? AV_PLAYER_PROFILE : EXO_PLAYER_PROFILE,
};
