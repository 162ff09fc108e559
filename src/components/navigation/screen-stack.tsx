import { Stack, useIsFocused } from "expo-router";
import { type PropsWithChildren, type ReactElement, type ReactNode, useDeferredValue } from "react";
import { ScreenFocusContext } from "~/state/screen-focus";
import { useTheme } from "~/theme/use-theme";

function ScreenFocusProvider({ children }: PropsWithChildren): ReactNode {
	// Every tile reads the context, and the next screen must not wait for them to render.
	const isFocused = useDeferredValue(useIsFocused());
	return <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>;
}

/** The tabs get no provider: its change would render the consumers in every tab, hidden ones too. */
function renderScreen({
	route,
	children,
}: {
	route: { name: string };
	children: ReactElement;
}): ReactElement {
	return route.name === "(tabs)" ? children : <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

/** A native stack whose screens draw their own header and know whether they are focused. */
export function ScreenStack({ children }: PropsWithChildren): ReactNode {
	const theme = useTheme();
	return (
		<Stack
			screenOptions={{
				headerShown: false,
				contentStyle: { backgroundColor: theme.colors.background },
			}}
			screenLayout={renderScreen}
		>
			{children}
		</Stack>
	);
}
