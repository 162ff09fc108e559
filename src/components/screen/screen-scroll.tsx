import { createContext, type ReactNode, use } from "react";
import { ScrollView, type ScrollViewProps, type ViewStyle } from "react-native";

export interface ScreenScrollProps
	extends Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle" | "keyboardShouldPersistTaps"> {
	contentContainerStyle?: ViewStyle;
}

export const ScreenScrollContext = createContext<ScreenScrollProps>({});

/** Returns the props that keep a list or scroll view inside `Screen` clear of its bars. */
export function useScreenScrollProps(): ScreenScrollProps {
	return use(ScreenScrollContext);
}

export function ScreenScrollView(
	props: Pick<ScrollViewProps, "children" | "refreshControl">,
): ReactNode {
	return <ScrollView {...useScreenScrollProps()} {...props} />;
}
