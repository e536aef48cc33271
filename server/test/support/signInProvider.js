import { OAuth2Server } from "oauth2-mock-server";

/** An OpenID Connect provider on a loopback port. It signs in whoever `claims` describes. */
export async function startSignInProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("RS256");
  await server.start(0, "127.0.0.1");
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;

  const provider = {
    claims: {},
    setting: JSON.stringify([
      {
        id: "local",
        name: "Local ID",
        issuer: server.issuer.url,
        clientId: "app",
        clientSecret: "s",
      },
    ]),
    close: () => server.stop(),
  };
  server.service.on("beforeTokenSigning", ({ payload }) => Object.assign(payload, provider.claims));
  server.service.on("beforeUserinfo", (answer) => (answer.body = provider.claims));
  return provider;
}
