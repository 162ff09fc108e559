// The package's index also imports its sample controls, which need react-native-vector-icons.
declare module "react-native-vlc-media-player/VLCPlayer" {
	export { VLCPlayer as default } from "react-native-vlc-media-player";
}
