export const MIN_PASSWORD_CHARACTERS = 12;

/** Keyboards differ in how they send accents and quotes; the same typing must give the same key. */
export function normalisePassword(password: string): string {
  return password.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function isLongEnough(password: string): boolean {
  return [...normalisePassword(password)].length >= MIN_PASSWORD_CHARACTERS;
}
