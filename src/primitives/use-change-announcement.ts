import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` when it changes. iOS ignores `aria-live`, and so does `Text`. */
export function useChangeAnnouncement(message: string | undefined): void {
	const previousMessage = useRef(message);
	useEffect(() => {
		if (message !== undefined && message !== previousMessage.current) {
			AccessibilityInfo.announceForAccessibility(message);
		}
		previousMessage.current = message;
	}, [message]);
}
