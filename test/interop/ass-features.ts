/** One script per feature of the ASS renderer. `createAssText` defines the styles. */
export interface FeatureScript {
	name: string;
	events: string[];
	headerLines?: string[];
}

const { raw } = String;
const SENTENCE = "The lighthouse keeper climbed the stairs at dusk and lit the lamp for the boats";
const CENTER = raw`\an5\pos(640,360)`;

function createScript(name: string, ...events: string[]): FeatureScript {
	return { name, events };
}

function createDialogue(text: string, { layer = 0, style = "Default", margins = "0,0,0" }): string {
	return `Dialogue: ${layer},0:00:00.00,0:00:04.00,${style},,${margins},,${text}`;
}

export const SINGLE_LINE_SCRIPTS: FeatureScript[] = [
	createScript("default style", "Harbour lights"),
	createScript("named style", createDialogue("Harbour lights", { style: "Sign" })),
	createScript("font overrides", raw`Low {\b1}tide {\b\i1}at {\i0\fs150}dusk`),
	createScript("colour overrides", raw`{\c&H0000FF&}Red {\1c&H00FF00&\3c&HFF00FF&}green`),
	createScript("style reset", raw`{\fs60\c&HFF&}One {\r}two {\rSign\frz0}three{\r}.`),
	createScript("underline and strikeout", raw`{\u1}Harbour{\u0} {\s1}lights`),
	createScript("transparent fill", raw`{\fs200\bord8\1a&HFF&}Harbour`),
	createScript("tolerated syntax", raw`{comment\blur.5\fs\ pos(600,300}Harbour lights`),
	{ ...createScript("kerning", "AVATAR To Wave"), headerLines: ["Kerning: yes"] },
	{
		...createScript("PlayRes scaling", "Harbour"),
		headerLines: ["PlayResX: 640", "PlayResY: 480"],
	},
	{
		...createScript("unscaled outline", raw`{\bord8}Harbour`),
		headerLines: ["PlayResX: 640", "PlayResY: 360", "ScaledBorderAndShadow: no"],
	},
	...[1, 3, 4, 5, 7, 9].map((value) =>
		createScript(`alignment ${value}`, raw`{\an${value}}Harbour`),
	),
	createScript("SSA alignment", raw`{\a6}Harbour lights`),
	createScript("margins", createDialogue("Harbour lights", { margins: "400,20,200" })),
	createScript("outline", raw`{\bord12}Harbour lights`),
	createScript("outline per axis", raw`{\xbord12\ybord3}Harbour lights`),
	createScript("shadow", raw`{\shad12}Harbour {\xshad-10\yshad20}lights`),
	createScript("opaque box", createDialogue("Harbour lights", { style: "Box" })),
	createScript("blur", raw`{\bord8\blur6}Harbour lights`),
	createScript("edge blur", raw`{\bord6\be4}Harbour lights`),
	createScript("scale", raw`{\fscx180\fscy80\bord6}Harbour`),
	createScript("spacing", raw`{\fsp18}Harbour lights`),
	createScript("rotation about z", raw`{${CENTER}\frz25}Harbour lights`),
	createScript("rotation about x and y", raw`{${CENTER}\frx30\fry25\frz10}Harbour lights`),
	createScript("shear along x", raw`{${CENTER}\fax0.5}Harbour lights`),
	createScript("shear along y", raw`{${CENTER}\fay0.2}Harbour {\c&HFF&}lights`),
	createScript("pos", raw`{\pos(400,250)}Harbour lights`),
	createScript("move", raw`{\move(200,200,1000,600,500,2500)}Harbour`),
	createScript("org", raw`{${CENTER}\org(300,500)\frz20}Harbour lights`),
	createScript("fad", raw`{\fad(1200,500)}Harbour lights`),
	createScript("fade", raw`{\fade(255,0,200,0,200,800,2000)}Harbour lights`),
	createScript("t", raw`{${CENTER}\t(0,2000,2,\fscx200\frz60\bord15)}Harbour`),
	createScript("karaoke k", raw`{\k50}Har{\k80}bour {\k100}lights`),
	createScript("karaoke kf", raw`{\kf50}Low {\kf100}harbour {\kf100}lights`),
	createScript("karaoke ko", raw`{\bord8\ko120}Harbour {\ko100}lights`),
	createScript("rectangle clip", raw`{${CENTER}\clip(500,300,760,370)}Harbour lights`),
	createScript("inverse clip", raw`{${CENTER}\iclip(500,300,760,370)}Harbour lights`),
	createScript("animated clip", raw`{\clip(0,0,400,720)\t(\clip(0,0,1280,720))}Harbour lights`),
	createScript("vector clip", raw`{${CENTER}\clip(2,m 800 900 l 1280 600 1760 900)}Harbour lights`),
	createScript("Arabic shaping", raw`{\fs160}مرحبا {\c&HFF&}بالعالم`),
	createScript("Hebrew order", raw`{\fs160}שלום עולם`),
];

export const COMPOSITE_SCRIPTS: FeatureScript[] = [
	createScript("balanced wrapping", SENTENCE),
	createScript("greedy wrapping", raw`{\q1}${SENTENCE}`),
	createScript("no wrapping", raw`{\q2}${SENTENCE}\nat sea`),
	createScript("line breaks", raw`{\an4}Harbour \N\N {\fs140}lights`),
	createScript("collisions", "First line", "Second line", raw`{\an8}Third`, raw`{\an8}Fourth`),
	createScript(
		"layers",
		createDialogue(raw`{\c&HFF&}Above`, { layer: 1 }),
		createDialogue("Below the other", { style: "Box" }),
	),
	createScript("drawing", raw`{${CENTER}\bord6\p1}m 0 0 l 300 0 b 400 100 400 200 300 300 l 0 300`),
	createScript("scaled drawing", raw`{\an7\pos(100,100)\fscx300\p2}m 100 50 l 400 50 400 600`),
	createScript("spline drawing", raw`{\an7\pos(300,100)\p1}m 0 0 s 400 0 400 400 0 400 c`),
	createScript("inline drawing", raw`Low {\pbo20\p1}m 0 0 l 120 0 120 120 0 120{\p0} tide`),
];
