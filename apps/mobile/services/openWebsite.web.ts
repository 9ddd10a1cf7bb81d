/** expo-linking would leave the app, and so lock the vault. */
export async function openWebsite(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
