import { Failure } from '@docvault/protocol';
import { Directory } from 'expo-file-system';

/**
 * Writes straight into a folder that the user picks, and resolves to false if they pick none.
 * The share sheet would need a temporary file, which a crash would leave behind in the clear.
 */
export async function saveText(name: string, mime: string, text: string): Promise<boolean> {
  // The picker rejects when it is closed.
  const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
  if (!folder) return false;
  try {
    folder.createFile(name, mime).write(text);
    return true;
  } catch {
    throw new Failure('exportFailed');
  }
}
