export interface DropZoneProps {
  folderId: string | null;
}

/** Only a browser has files dropped on it. */
export function DropZone(_props: DropZoneProps): null {
  return null;
}
