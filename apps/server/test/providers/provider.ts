import { connectService } from '../support/connectors';
import { startTestServer } from '../support/server';

/** A user connected to `slug`, whose API is at `baseUrl`. Its rate-limit waits are recorded and skipped. */
export async function connectProvider(
  slug: string,
  baseUrl: string,
  credentials: Record<string, string>
) {
  const server = await startTestServer({
    [`DOCVAULT_PROVIDER_URL_${slug.toUpperCase()}`]: baseUrl,
  });
  const user = await server.signIn();
  const account = await connectService(server, user, slug, credentials);
  const waits: number[] = [];
  const { after } = server.clock;
  server.clock.after = (ms, task) => {
    if (ms >= 10_000) return after(ms, task);
    waits.push(ms);
    return after(0, task);
  };
  return { server, user, account, waits };
}
