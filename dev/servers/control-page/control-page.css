@font-face {
	font-family: Rubik;
	src: url("/400Regular/Rubik_400Regular.ttf");
}

@font-face {
	font-family: Rubik;
	font-weight: 500;
	src: url("/500Medium/Rubik_500Medium.ttf");
}

:root {
	color-scheme: light dark;
	--text: light-dark(#242120, #ffffff);
	--secondary-text: light-dark(#000000a3, #ffffffad);
	--surface: light-dark(#ffffff8c, #ffffff17);
	--track: light-dark(#0000000f, #00000040);
	--fill: light-dark(#242120, #efefef);
	--on-fill: light-dark(#ffffff, #171514);
	--error: light-dark(#b3261e, #ff8f87);
	min-height: 100%;
	background:
		radial-gradient(60rem 30rem at 15% 0, #7b6cc447, transparent),
		radial-gradient(50rem 30rem at 90% 10%, #e8905c38, transparent), light-dark(#efefef, #242120);
}

body {
	max-width: 64rem;
	margin: 0 auto;
	padding: 40px 16px;
	color: var(--text);
	font:
		14px / 1.4 Rubik,
		sans-serif;
}

header {
	display: flex;
	align-items: center;
	gap: 16px;
}

header img {
	border-radius: 14px;
}

h1,
h3,
p,
dl,
dd {
	margin: 0;
}

h1 {
	font-size: 28px;
	font-weight: 500;
}

h2 {
	margin: 32px 0 12px;
	font-size: 21px;
	font-weight: 400;
}

h3 {
	font-size: 17px;
	font-weight: 500;
}

p,
dt,
legend {
	color: var(--secondary-text);
}

dl {
	display: grid;
	grid-template-columns: auto 1fr;
	gap: 4px 16px;
}

dd {
	overflow-wrap: anywhere;
	user-select: all;
}

.card {
	display: flex;
	flex-direction: column;
	gap: 12px;
	padding: 20px;
	border-radius: 16px;
	background: var(--surface);
}

#device,
#servers {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(min(100%, 27rem), 1fr));
	gap: 16px;
}

fieldset {
	min-width: 0;
	margin: auto 0 0;
	padding: 0;
	border: 0;
}

legend {
	padding: 0 0 6px;
}

.options {
	display: flex;
	flex-wrap: wrap;
	padding: 3px;
	border-radius: 10px;
	background: var(--track);
}

label {
	flex: auto;
	padding: 10px 8px;
	border-radius: 8px;
	font-weight: 500;
	text-align: center;
	cursor: pointer;
}

label:has(:focus-visible) {
	outline: 2px solid var(--text);
	outline-offset: 1px;
}

/* The first option is the normal state, and every other is a fault. */
label:has(:checked) {
	background: var(--error);
	color: var(--on-fill);
}

label:first-child:has(:checked) {
	background: var(--fill);
}

input {
	position: absolute;
	opacity: 0;
}
