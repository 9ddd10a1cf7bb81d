export type { Fault } from './entry';
export { requireImportableSize } from './limits';
export { previewImport, type ImportPreview } from './preview';
export { readExport, type ExportContents, type Unreadable } from './readExport';
