import { account } from './features/account/routes';
import { appPasswords } from './features/appPasswords/routes';
import { archives } from './features/archives/routes';
import { auth } from './features/auth/routes';
import { banks } from './features/banks/routes';
import { bulk } from './features/bulk/routes';
import { connectors } from './features/connectors/routes';
import { dav } from './features/dav/routes';
import { drive } from './features/drive/routes';
import { notes } from './features/notes/routes';
import { papers } from './features/papers/routes';
import { previews } from './features/previews/routes';
import { publicLinks } from './features/publicLinks/routes';
import { readings } from './features/readings/routes';
import { search } from './features/search/routes';
import { sharing } from './features/sharing/routes';
import { uploads } from './features/uploads/routes';
import { vault } from './features/vault/routes';
import type { Feature } from './platform/feature';

export const features: Feature[] = [
  auth,
  account,
  vault,
  drive,
  uploads,
  readings,
  previews,
  connectors,
  notes,
  sharing,
  publicLinks,
  papers,
  search,
  banks,
  bulk,
  archives,
  appPasswords,
  dav,
];
