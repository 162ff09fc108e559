/** Icons that Iconsax lacks or slashes in their bold variant, drawn on its grid with its stroke. */
import type { IconProps } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { IconComponent } from "./icon";

/** Creates an icon that outlines `path`, and fills it in the bold variant. */
function createPathIcon(path: string): IconComponent {
	return function PathIcon({ size, color, variant }: IconProps): ReactNode {
		return (
			<Svg width={size} height={size} viewBox="0 0 24 24">
				<Path
					d={path}
					fill={variant === "Bold" ? color : "none"}
					stroke={color}
					strokeWidth={1.5}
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
