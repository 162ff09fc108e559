/** The dialects that this client offers (MS-SMB2 2.2.3). */
export const Dialect = {
	SMB_2_1: 0x0210,
	SMB_3_0: 0x0300,
	SMB_3_0_2: 0x0302,
	SMB_3_1_1: 0x0311,
} as const;
