import { atom } from "jotai";
import { z } from "zod";
import { createPreferenceAtom } from "./preferences";

export const APPEARANCES = ["system", "light", "dark"] as const;

export const appearanceAtom = createPreferenceAtom(
	"appearance",
	z.enum(APPEARANCES).catch("system"),
);

/** The number of focused screens that are dark whatever the appearance. */
export const darkScreenCountAtom = atom(0);
