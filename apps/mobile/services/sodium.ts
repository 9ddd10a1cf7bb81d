import sodium from 'react-native-libsodium';

// The library's types describe its web build. Phones have far fewer functions, and take associated
// data as a string only: see its `lib.native.ts` before calling a new one.
export { sodium };

/** `sodium` may be used once this resolves. */
export const loadSodium = (): Promise<typeof sodium> => sodium.ready.then(() => sodium);

export const randomBytes = (count: number): Uint8Array => sodium.randombytes_buf(count);
