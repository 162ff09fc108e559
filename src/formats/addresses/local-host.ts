/** Single-label names, mDNS, and the suffixes that home routers and Tailscale assign. */
const LOCAL_NAME_PATTERN =
	/^[^.]+$|\.(local|localhost|localdomain|lan|home|internal|home\.arpa|fritz\.box|ts\.net)$/;

/** Loopback, unique local (RFC 4193) and link-local addresses. */
const LOCAL_IPV6_PATTERN = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;

/** Returns whether `hostname`, as `URL` normalizes it, is outside the public internet. */
export function isLocalHost(hostname: string): boolean {
	if (hostname.startsWith("[")) {
		return LOCAL_IPV6_PATTERN.test(hostname);
	}
	const octets = /^(\d+)\.(\d+)\.\d+\.\d+$/.exec(hostname);
	return octets
		? isLocalIpv4(Number(octets[1]), Number(octets[2]))
		: LOCAL_NAME_PATTERN.test(hostname.toLowerCase().replace(/\.$/, ""));
}

/** Loopback, private (RFC 1918), link-local (RFC 3927) and shared (RFC 6598) ranges. */
function isLocalIpv4(firstOctet: number, secondOctet: number): boolean {
	return (
		firstOctet === 10 ||
		firstOctet === 127 ||
		(firstOctet === 100 && secondOctet >= 64 && secondOctet <= 127) ||
		(firstOctet === 169 && secondOctet === 254) ||
		(firstOctet === 172 && secondOctet >= 16 && secondOctet <= 31) ||
		(firstOctet === 192 && secondOctet === 168)
	);
}
