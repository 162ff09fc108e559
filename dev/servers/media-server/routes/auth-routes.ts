import { Hono } from "hono";
import { z } from "zod";
import { createUserDto, getToken, requireToken, respondWithToken } from "../authorization";
import { parseBody } from "../request-values";
import { type MediaServerState, SERVER_ID, USER_ID } from "../server-state";

const credentialsSchema = z.object({ Username: z.string(), Pw: z.string() });

export function createAuthRoutes(state: MediaServerState): Hono {
	const productInfo = state.isJellyfin()
		? { ServerName: "Living room", ProductName: "Jellyfin Server", StartupWizardCompleted: true }
		: { ServerName: "Attic", LocalAddresses: [], RemoteAddresses: [] };

	return new Hono()
		.get("/System/Info/Public", (context) =>
			context.json({ Id: SERVER_ID, Version: state.version, ...productInfo }),
		)
		.post("/Users/AuthenticateByName", async (context) => {
			const { Username, Pw } = await parseBody(context, credentialsSchema);
			const isValid =
				Username.toLowerCase() === state.login.username && Pw === state.login.password;
			return isValid ? respondWithToken(state, context) : context.body(null, 401);
		})
		.get(`/Users/${USER_ID}`, requireToken(state), (context) => context.json(createUserDto(state)))
		.post("/Sessions/Logout", requireToken(state), (context) => {
			state.deviceIdByToken.delete(getToken(state, context));
			return context.body(null, 204);
		});
}
