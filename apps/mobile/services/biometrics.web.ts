export const canGuardWithBiometrics = (): boolean => false;
