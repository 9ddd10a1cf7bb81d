// Not `URL`, which takes every scheme, and on phones knows nothing of international host names.
const WEBSITE =
  /^(?:(https?):\/\/)?((?:[^\s/\\?#@:[\]<>%"']+|\[[\da-f:]+\]))(:\d{1,5})?([/?#].*)?$/i;

export interface Website {
  /** Always starts with `http://` or `https://`. */
  url: string;
  /** For showing, without `www.`. */
  host: string;
}

/**
 * Reads an address as people save it, with or without its scheme. Any other scheme gives nothing,
 * since it could run a script or start another app; so does `user@host`, which disguises the host.
 */
export function parseWebsite(saved: string): Website | undefined {
  const [, scheme, typedHost, port = '', rest = ''] = WEBSITE.exec(saved.trim()) ?? [];
  if (!typedHost) return undefined;
  const host = typedHost.toLowerCase();
  // Without a scheme, "tel:3949" and "wifi" are not addresses.
  if (!scheme && !/\.|^\[|^localhost$/.test(host)) return undefined;
  return {
    url: `${scheme?.toLowerCase() ?? 'https'}://${host}${port}${rest.replace(/\s/g, encodeURIComponent)}`,
    host: host.replace(/^www\./, ''),
  };
}
