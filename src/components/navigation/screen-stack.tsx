import { Stack, useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { ScreenFocusContext } from "~/state/screen-focus";
import { useTheme } from "~/theme/use-theme";

function ScreenFocusProvider({ children }: PropsWithChildren): ReactNode {
	return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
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
			screenLayout={(screen) => <ScreenFocusProvider>{screen.children}</ScreenFocusProvider>}
		>
			{children}
		</Stack>
	);
}
