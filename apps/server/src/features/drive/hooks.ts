import { defineHook } from '../../platform/hooks';

/** A file was renamed, moved, replaced or trashed. */
export const fileChanged = defineHook<{ fileId: string; newContentId?: string }>();
