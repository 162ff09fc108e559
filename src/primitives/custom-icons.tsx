/** Icons that Iconsax lacks or whose bold variant is illegible, drawn on its grid with its stroke. */
import type { IconProps } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { IconComponent } from "./icon";

/** Creates an icon that outlines `path`. `boldStyle` says how its bold variant differs. */
function createPathIcon(path: string, boldStyle: "filled" | "thick" = "filled"): IconComponent {
	return function PathIcon({ size, color, variant }: IconProps): ReactNode {
		const style = variant === "Bold" ? boldStyle : "thin";
		return (
			<Svg width={size} height={size} viewBox="0 0 24 24">
				<Path
					d={path}
					fill={style === "filled" ? color : "none"}
					stroke={color}
					strokeWidth={style === "thick" ? 3 : 1.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		);
	};
}

export const MoreIcon = createPathIcon(
	[5.5, 12, 18.5].map((y) => `M10.25 ${y}a1.75 1.75 0 1 0 3.5 0a1.75 1.75 0 1 0-3.5 0z`).join(""),
);

export const PlayIcon = createPathIcon(
	"M5.5 7.1c0-2.3 2.5-3.75 4.5-2.6l8.5 4.9c2 1.15 2 4.05 0 5.2L10 19.5c-2 1.15-4.5-.3-4.5-2.6z",
);

export const PinIcon = createPathIcon("M8 3h8l-1 1v5.5l3 4.5H6l3-4.5V4zM12 14v7");

export const StarIcon = createPathIcon(
	"M12 2.75l3 5.6 6.25 1.15-4.4 4.6.85 6.3L12 17.6l-5.7 2.8.85-6.3-4.4-4.6L9 8.35z",
);

export const PictureInPictureIcon = createPathIcon(
	"M7 4h10a5 5 0 0 1 5 5v6a5 5 0 0 1-5 5H7a5 5 0 0 1-5-5V9a5 5 0 0 1 5-5zM13 11.5h4a1.5 1.5 0 0 1 1.5 1.5v2a1.5 1.5 0 0 1-1.5 1.5h-4a1.5 1.5 0 0 1-1.5-1.5v-2a1.5 1.5 0 0 1 1.5-1.5z",
);

export const BookmarkIcon = createPathIcon(
	"M8 2.5h8a4 4 0 0 1 4 4v13.3c0 1.3-1.1 1.9-2.2 1.3l-5-2.8a1.7 1.7 0 0 0-1.6 0l-5 2.8c-1.1.6-2.2 0-2.2-1.3V6.5a4 4 0 0 1 4-4z",
);

export const SearchIcon = createPathIcon(
	"M11 19.25a8.25 8.25 0 1 0 0-16.5a8.25 8.25 0 0 0 0 16.5zM21.25 21.25L17 17",
	"thick",
);

export const CloseIcon = createPathIcon("M6 6l12 12M18 6L6 18");
