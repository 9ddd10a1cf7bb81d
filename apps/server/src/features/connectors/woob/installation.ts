import { ConnectorField } from '@docvault/protocol';
import path from 'node:path';
import { z } from 'zod';

export const Service = z.object({
  module: z.string(),
  description: z.string(),
  banks: z.boolean(),
  documents: z.boolean(),
  /** The module has a second factor and does not check that the user is there before using it. */
  sendsCodesUnasked: z.boolean(),
  fields: z.array(ConnectorField),
});
export type Service = z.infer<typeof Service>;

/** The record of the installation in use. Replacing it is what switches to another. */
export const Installation = z.object({
  folder: z.string(),
  source: z.string(),
  commit: z.string().nullable(),
  services: z.array(Service),
});
export type Installation = z.infer<typeof Installation>;

export const catalogueFolder = (dataDir: string): string => path.join(dataDir, 'catalogue');
export const recordFile = (dataDir: string): string =>
  path.join(catalogueFolder(dataDir), 'installed.json');

export interface Layout {
  root: string;
  environment: string;
  python: string;
  modules: string;
}

export function layoutOf(dataDir: string, folder: string, system = process.platform): Layout {
  const root = path.join(catalogueFolder(dataDir), folder);
  const environment = path.join(root, 'python');
  return {
    root,
    environment,
    python: path.join(environment, system === 'win32' ? 'Scripts/python.exe' : 'bin/python'),
    modules: path.join(root, 'modules'),
  };
}
