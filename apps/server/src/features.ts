import { account } from './account/routes';
import { auth } from './auth/routes';
import { banks } from './banks/routes';
import { connectors } from './connectors/routes';
import { drive } from './drive/routes';
import type { Feature } from './feature';
import { notes } from './notes/routes';
import { papers } from './papers/routes';
import { publicLinks } from './sharing/publicRoutes';
import { sharing } from './sharing/routes';
import { uploads } from './uploads/routes';
import { vault } from './vault/routes';

export const features: Feature[] = [
  auth,
  account,
  vault,
  drive,
  uploads,
  connectors,
  notes,
  sharing,
  publicLinks,
  papers,
  banks,
];
