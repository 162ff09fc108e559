import type { ReactNode } from "react";
import { Icon } from "~/primitives/icon";
import { CheckIcon, IncludeIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { ListRow } from "../list-row";

interface MembershipRowProps {
	title: string;
	caption: string;
	leading: ReactNode;
	isMember: boolean;
	onChange(isMember: boolean): void;
}

/** A checkbox row that adds an item to a channel or removes it. */
export function MembershipRow({ isMember, onChange, ...rowProps }: MembershipRowProps): ReactNode {
	const icon = isMember ? (
		<Icon icon={CheckIcon} variant="bold" />
	) : (
		<Icon icon={IncludeIcon} color="secondaryText" />
	);
	return (
		<Pressable
			role="checkbox"
			aria-label={`${rowProps.title}, ${rowProps.caption}`}
			aria-checked={isMember}
			onPress={() => onChange(!isMember)}
		>
			<ListRow {...rowProps} trailing={icon} />
		</Pressable>
	);
}
