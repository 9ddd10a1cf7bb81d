import { ExpoDocumentPicker, ExponentFileSystem, FileSystem, LocalFiles } from './files';
import { commands, lasting } from './host';
import { inert } from './reactNative';

class EventEmitter {
  listeners = new Set<{ name: string; listener(event: unknown): void }>();
  addListener(name: string, listener: (event: unknown) => void) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }
  emit(name: string, event: unknown) {
    for (const entry of this.listeners) if (entry.name === name) entry.listener(event);
  }
}

const keystore = lasting<string>('keystore');
const tasks = lasting<object>('tasks');
let onTaskFinished: () => void;

const definitions = {
  FileSystem,
  ExponentFileSystem,
  ExpoDocumentPicker,
  LocalFiles,
  ExpoSecureStore: {
    canUseBiometricAuthentication: () => false,
    getValueWithKeyAsync: async (key) => keystore.get(key) ?? null,
    setValueWithKeyAsync: (value, key) => keystore.set(key, value),
    deleteValueWithKeyAsync: keystore.delete,
  },
  ExpoBackgroundFetch: { registerTaskAsync: tasks.set },
  ExpoTaskManager: { EVENT_NAME: 'task', notifyTaskFinishedAsync: async () => onTaskFinished() },
  ExponentConstants: { manifest: { scheme: 'docvault' }, executionEnvironment: 'bare' },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocalization: { getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }] },
  ExpoAsset: { downloadAsync: async (uri) => uri },
  ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: async () => {} },
  ExpoMediaLibrary: {
    MediaType: {},
    SortBy: {},
    getPermissionsAsync: async () => ({ status: 'undetermined' }),
  },
};

const modules = Object.fromEntries([
  ...Object.entries(definitions).map(([name, members]) => [
    name,
    Object.assign(new EventEmitter(), members, { __expo_module_name__: name }),
  ]),
  ...[
    'ExpoClipboard',
    'ExpoIntentLauncher',
    'ExpoKeepAwake',
    'ExpoLocalAuthentication',
    'ExpoScreenCapture',
    'ExpoSharing',
    'ExpoVideoView',
    'ExponentAV',
    'ExponentImagePicker',
  ].map((name) => [name, inert()]),
]);

globalThis.expo = {
  modules,
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject: EventEmitter,
  SharedRef: EventEmitter,
  uuidv4: () => String(Math.random()),
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
};

commands.runBackgroundTasks = async () => {
  for (const taskName of tasks.keys())
    await new Promise<void>((resolve) => {
      onTaskFinished = resolve;
      modules.ExpoTaskManager.emit('task', { executionInfo: { taskName } });
    });
};
