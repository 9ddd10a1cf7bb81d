import { account } from './account/routes';
import { auth } from './auth/routes';
import type { Feature } from './feature';

export const features: Feature[] = [auth, account];
