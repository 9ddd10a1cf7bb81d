/** Where a server speaks WebDAV: the only address that an app password opens. */
export const DAV_ROOT = '/dav';

export const davAddress = (serverUrl: string): string => `${serverUrl}${DAV_ROOT}/`;

/** Sets up the remote `vault:`. It reads the same in sh, PowerShell and cmd. */
export function rcloneCommand(serverUrl: string, email: string, password: string): string {
  // An e-mail address can hold none of the signs that a shell reads between double quotes.
  const url = davAddress(serverUrl).replace(
    /["$`\\!]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16)}`
  );
  return [
    'rclone config create vault webdav vendor=owncloud',
    // By default, rclone holds itself to a hundred requests a second.
    'pacer_min_sleep=1ms',
    `"url=${url}" "user=${email}" pass=${password} --obscure`,
  ].join(' ');
}
