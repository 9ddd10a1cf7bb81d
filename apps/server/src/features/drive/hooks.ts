import { defineHook } from '../../platform/hooks';

/** A file was renamed, moved or trashed. */
export const fileChanged = defineHook<{ fileId: string }>();
