import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { Role } from "react-native";

export async function pressByRole(role: Role, name: string | RegExp): Promise<void> {
	await fireEvent.press(await screen.findByRole(role, { name }));
}

/** FlashList moves its cells without reordering them, so only their `index` gives the order. */
function getListIndex(element): number {
	return element.props.index ?? getListIndex(element.parent);
}

/** Waits until the focused screen's tiles have `expectedTitles`, in that order. */
export async function expectTileTitles(expectedTitles: string[]): Promise<void> {
	await waitFor(() => {
		const labels = screen
			.getAllByTestId("media-tile")
			.toSorted((first, second) => getListIndex(first) - getListIndex(second))
			.map((tile) => tile.props.accessibilityLabel);
		expect(labels.map((label) => label.split(",")[0])).toEqual(expectedTitles);
	});
}
