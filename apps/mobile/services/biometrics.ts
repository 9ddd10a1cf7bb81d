// On Android this is true only for a sensor strong enough to guard a key.
export { canUseBiometricAuthentication as canGuardWithBiometrics } from 'expo-secure-store';
