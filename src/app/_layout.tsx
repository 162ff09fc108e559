import { type ErrorBoundaryProps, Stack } from "expo-router";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FailureScreen } from "~/components/app-root/failure-screen";
import { ScreenStack } from "~/components/navigation/screen-stack";
import { useDefaultOrientation } from "~/components/screen/use-orientation";
import { SheetHost } from "~/components/sheet/sheet-host";
import { ToastHost } from "~/primitives/toast";

export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
	return <FailureScreen cause="renderFailure" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
	useDefaultOrientation();
	return (
		<SafeAreaProvider>
			<SheetHost>
				<ScreenStack>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen
						name="feed/[mediaId]"
						options={{ animation: "fade", fullScreenGestureEnabled: false }}
					/>
					<Stack.Screen
						name="player/[mediaId]"
						options={{
							animation: "fade",
							autoHideHomeIndicator: true,
							fullScreenGestureEnabled: false,
						}}
					/>
				</ScreenStack>
			</SheetHost>
			<ToastHost />
		</SafeAreaProvider>
	);
}
