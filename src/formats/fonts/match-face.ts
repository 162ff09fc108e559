import type { FontFace } from "./read-font-faces";

/** Exceeds any difference in weight, so that the slant is matched first. */
const SLANT_MISMATCH_DISTANCE = 1000;

export interface FontRequest {
	fontFamily: string;
	fontWeight: number;
	isItalic: boolean;
}

/** Returns the element of `names` that equals `name` ignoring case. */
export function findFontName(names: string[], name: string): string | undefined {
	return names.find((candidate) => candidate.toLowerCase() === name.toLowerCase());
}

/** Returns the faces with the family name `name` or, if there are none, with that alternate name. */
export function findNamedFaces<Face extends FontFace>(faces: Face[], name: string): Face[] {
	const familyFaces = faces.filter((face) => findFontName(face.familyNames, name));
	return familyFaces.length > 0
		? familyFaces
		: faces.filter((face) => findFontName(face.alternateNames, name));
}

/** Returns the face of the requested family that is nearest in slant and weight. */
export function matchFace<Face extends FontFace>(
	faces: Face[],
	request: FontRequest,
): Face | undefined {
	const getDistance = (face: Face): number =>
		Math.abs(face.weight - request.fontWeight) +
		(face.isItalic === request.isItalic ? 0 : SLANT_MISMATCH_DISTANCE);
	const namedFaces = findNamedFaces(faces, request.fontFamily);
	return namedFaces.sort((first, second) => getDistance(first) - getDistance(second))[0];
}
