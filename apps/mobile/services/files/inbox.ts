import type { LocalFile } from '@docvault/core/drive';
import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';

// What other apps have shared waits here until it is saved or declined, across restarts and a
// sign-in. Each file has a folder, with its `content` and then, once that is whole, `about.json`.

const About = z.object({ name: z.string(), mime: z.string() });

const inbox = (): Directory => new Directory(Paths.cache, 'Inbox');
const contentIn = (folder: Directory): File => new File(folder, 'content');
const aboutIn = (folder: Directory): File => new File(folder, 'about.json');

function fileIn(folder: Directory): LocalFile[] {
  try {
    const about = About.parse(JSON.parse(aboutIn(folder).textSync()));
    const content = contentIn(folder);
    return [{ ...about, uri: content.uri, sizeBytes: content.exists ? content.size : undefined }];
  } catch {
    // It is still being copied.
    return [];
  }
}

/** A file that could not be copied has no size. */
export function listInbox(): LocalFile[] {
  const entries = inbox().exists ? inbox().list() : [];
  return entries.flatMap((entry) => (entry instanceof Directory ? fileIn(entry) : []));
}

export function removeFromInbox({ uri }: LocalFile): void {
  const folder = new File(uri).parentDirectory;
  if (folder.exists) folder.delete();
}

/** Takes over the copies that iOS's share extension left in the folder that it shares with the app. */
export function moveToInbox(shared: LocalFile[]): void {
  // The library may report a share twice.
  const copies = shared.filter(({ uri }) => new File(uri).exists);
  for (const { uri, name, mime } of copies) {
    const folder = new Directory(inbox(), Paths.basename(uri));
    folder.create({ intermediates: true });
    new File(uri).move(contentIn(folder));
    aboutIn(folder).write(JSON.stringify({ name, mime }));
  }
  // It also leaves stills of videos and screenshots there, where the phone's backup would take them.
  for (const left of copies[0] ? new File(copies[0].uri).parentDirectory.list() : [])
    if (left instanceof File && !left.name.startsWith('.')) left.delete();
}
