import { render, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { systemCastPicker } from "~/adapters/playback/system-cast-picker";

jest.mock("expo-video", () => ({ VideoAirPlayButton: require("react-native").View }));

describe("systemCastPicker", () => {
	if (Platform.OS === "ios") {
		it("renders an AirPlay button that lists video receivers first", async () => {
			await render(<systemCastPicker.Button label="Cast" color="white" size={44} />);

			expect(screen.getByLabelText("Cast")).toHaveProp("prioritizeVideoDevices", true);
		});
	} else {
		it("opens the system's cast settings", async () => {
			await systemCastPicker.open();

			expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.CAST_SETTINGS");
		});
	}
});
