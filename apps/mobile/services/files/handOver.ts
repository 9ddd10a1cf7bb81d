import type { DriveEntry } from '@docvault/core/drive';
import { Failure } from '@docvault/protocol';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** A way to give the file at `uri` to another app. */
export interface HandOver {
  kind: 'openIn' | 'sendTo' | 'openInTab';
  run(file: DriveEntry, uri: string): Promise<unknown>;
}

const share: HandOver['run'] = ({ name, mime }, uri) =>
  shareAsync(uri, { mimeType: mime, dialogTitle: name });

const view: HandOver['run'] = ({ mime }, uri) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => Promise.reject(new Failure('noViewer')));

/** The usual one first. Viewers are in iOS's share sheet, but not in Android's. */
export const handOvers: HandOver[] =
  Platform.OS === 'android'
    ? [
        { kind: 'openIn', run: view },
        { kind: 'sendTo', run: share },
      ]
    : [{ kind: 'openIn', run: share }];
