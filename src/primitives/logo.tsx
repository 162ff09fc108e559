import type { IconProps } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { LOGO_PATHS } from "~/theme/logo-paths";

export function LogoIcon({ size, color }: IconProps): ReactNode {
	return (
		<Svg width={size} height={size} viewBox="0 0 64 64">
			{LOGO_PATHS.map((path) => (
				<Path key={path} d={path} fill={color} fillRule="evenodd" />
			))}
		</Svg>
	);
}
