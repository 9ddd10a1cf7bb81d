import sodium from 'react-native-libsodium';

// Only the larger build has Argon2id. The library picks its build one tick after the import.
sodium.loadSumoVersion();

export { sodium };

export const sodiumReady: Promise<void> = sodium.ready;
