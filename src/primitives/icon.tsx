import type { IconProps as IconsaxProps } from "iconsax-react-nativejs";
import type { ComponentType, ReactNode } from "react";
import type { ForegroundColor } from "~/theme/themes";
import { useTheme } from "~/theme/use-theme";

export type IconComponent = ComponentType<IconsaxProps>;

export type IconVariant = "linear" | "bold";

interface IconProps {
	icon: IconComponent;
	size?: number;
	color?: ForegroundColor;
	variant?: IconVariant;
}

export function Icon({
	icon: Glyph,
	size = 22,
	color = "text",
	variant = "linear",
}: IconProps): ReactNode {
	const theme = useTheme();
	return (
		<Glyph
			size={size}
			color={theme.colors[color]}
			variant={variant === "bold" ? "Bold" : "Linear"}
		/>
	);
}
