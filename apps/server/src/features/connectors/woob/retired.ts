const MERGED_INTO_SG = 'courtois creditdunord kolb laydernier nuger rhonealpe smc tarneaud';

/** Modules that load, and why each is not offered. Accounts that already use one still run. */
export const RETIRED: Partial<Record<string, string>> = {
  ...Object.fromEntries(
    MERGED_INTO_SG.split(' ').map((module) => [module, 'has become Société Générale'])
  ),
  binck: 'has closed',
  ing: 'has closed',
  mafrenchbank: 'has closed',
  banqueaccord: 'is listed as Oney',
  barclays: 'is listed as Milleis',
  ovh: 'is listed as OVHcloud',
  scaleway: 'is listed as Scaleway',
};
