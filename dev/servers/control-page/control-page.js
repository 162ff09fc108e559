/** Renders `HostState` (see `../host-state.ts`) and sends each change to the host. */
const DEVICE_CONTROLS = [
	{
		field: "connection",
		legend: "Connection",
		options: { "Wi-Fi": "wifi", Cellular: "cellular", Offline: "offline" },
	},
	{
		field: "isLowOnSpace",
		legend: "Storage",
		options: { "Enough space": false, "Low on space": true },
	},
	{ field: "hasFolderGrant", legend: "Folder access", options: { Granted: true, Revoked: false } },
];
const LATENCY_CONTROL = {
	field: "latencyMs",
	legend: "Latency",
	options: { None: 0, "100 ms": 100, "500 ms": 500 },
};
const FAULT_CONTROL = {
	field: "faultMode",
	legend: "Responses",
	options: {
		Normal: "none",
		"Slow (10 s)": "slow",
		Hanging: "hanging",
		Unreachable: "unreachable",
		Refusing: "refusing",
	},
};

function createElement(tagName, properties, ...children) {
	const element = Object.assign(document.createElement(tagName), properties);
	element.append(...children);
	return element;
}

/** Returns radio buttons that show `values[field]` and PATCH a new value to `path`. */
function createControl({ field, legend, options }, path, values) {
	const name = `${path}/${field}`;
	const labels = Object.entries(options).map(([label, value]) => {
		const input = createElement("input", {
			type: "radio",
			id: `${name}/${value}`,
			name,
			checked: values[field] === value,
			onchange: () => fetch(path, { method: "PATCH", body: JSON.stringify({ [field]: value }) }),
		});
		return createElement("label", {}, input, label);
	});
	return createElement(
		"fieldset",
		{},
		createElement("legend", {}, legend),
		createElement("div", { className: "options" }, ...labels),
	);
}

function createServerCard([serverName, server]) {
	const details = Object.entries({
		Address: server.url,
		Username: server.login?.username,
		Password: server.login?.password,
	})
		.filter(([, value]) => value)
		.flatMap(([term, value]) => [createElement("dt", {}, term), createElement("dd", {}, value)]);
	return createElement(
		"section",
		{ className: "card", ariaLabel: server.title },
		createElement("h3", {}, server.title),
		createElement("dl", {}, ...details),
		createControl(FAULT_CONTROL, `/servers/${serverName}`, server),
	);
}

function renderState(state) {
	const focusedId = document.activeElement.id;
	document.getElementById("status").textContent = "Changes reach the open preview at once.";
	document
		.getElementById("device")
		.replaceChildren(
			...DEVICE_CONTROLS.map((control) => createControl(control, "/device", state.device)),
			createControl(LATENCY_CONTROL, "/network", state),
		);
	document
		.getElementById("servers")
		.replaceChildren(...Object.entries(state.servers).map(createServerCard));
	document.getElementById(focusedId)?.focus();
}

const events = new EventSource("/events");
events.addEventListener("message", (event) => renderState(JSON.parse(event.data)));
events.addEventListener("error", () => {
	document.getElementById("status").textContent = "Not connected. Start npm run dev again.";
});
