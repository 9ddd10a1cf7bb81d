export interface NoteTables {
  notes: {
    id: string;
    ownerId: string;
    title: Buffer;
    preview: Buffer;
    sizeBytes: number;
    version: number;
    /** The size of all the edits ever made, by which their history is cut. */
    editBytes: number;
    updatedAt: number;
    content: Buffer;
  };
  noteEdits: {
    noteId: string;
    version: number;
    editId: string;
    /** The note's `editBytes` after this edit. */
    editBytes: number;
    delta: Buffer;
  };
}
