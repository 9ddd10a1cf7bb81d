import { Buffer } from 'buffer/';

import { ask, commands, lasting, reportFault } from './host';
import { frame } from './screen';
import { Libsodium } from './sodium';

declare const HermesInternal: any;

const ERROR_LEVEL = 3;
const callable: Record<string, () => any> = {};
const emit = (name: string, event: unknown) => callable.RCTDeviceEventEmitter().emit(name, event);

/** A module whose other calls do nothing that a test could see. */
export const inert = (members = {}, constants = {}) =>
  new Proxy(
    { getConstants: () => constants, ...constants, ...members },
    {
      get: (known, name) => (name in known || name === '__esModule' ? known[name] : async () => {}),
    }
  );

const rows = lasting<string>('storage');
const RNCAsyncStorage = {
  getAllKeys: (done) => done(null, rows.keys()),
  multiGet: (keys, done) =>
    done(
      null,
      keys.map((key) => [key, rows.get(key) ?? null])
    ),
  multiSet: (pairs, done) =>
    Promise.all(pairs.map(([key, value]) => rows.set(key, value))).then(() => done()),
  multiRemove: (keys, done) => Promise.all(keys.map(rows.delete)).then(() => done()),
};

const Networking = inert({
  sendRequest(method, url, id, headers, { string }, responseType: 'text' | 'base64') {
    const body = string && Buffer.from(string).toString('base64');
    ask('request', { url, method, headers, body }).then(
      (reply) => {
        emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
        const encoding = responseType === 'text' ? 'utf8' : 'base64';
        emit('didReceiveNetworkData', [id, Buffer.from(reply.body, 'base64').toString(encoding)]);
        emit('didCompleteNetworkResponse', [id, null]);
      },
      ({ message }) => emit('didCompleteNetworkResponse', [id, message])
    );
  },
});

const WebSocketModule = inert({
  connect: (url, _protocols, _options, id) => ask('openSocket', id, url),
  send: (text, id) => ask('sendOnSocket', id, text),
  close: (_code, _reason, id) => ask('closeSocket', id),
});

const { online, hasScreen } = globalThis.launch;
const metrics = { ...frame, scale: 1, fontScale: 1 };
const answerNo = (done) => done(false);

const modules = {
  RNCAsyncStorage,
  Networking,
  WebSocketModule,
  Libsodium,
  RNArgon2: { argon2: (...args) => ask('argon2', ...args) },
  RNCNetInfo: inert({
    getCurrentState: async () => ({ type: online ? 'wifi' : 'none', isConnected: online }),
  }),
  AppState: inert({}, { initialAppState: hasScreen ? 'active' : 'background' }),
  IntentAndroid: inert({ getInitialURL: async () => null }),
  ExceptionsManager: inert({ reportException: ({ message }) => reportFault(message) }),
  NativeMicrotasksCxx: { queueMicrotask: HermesInternal.enqueueJob },
  NativeAnimatedModule: inert({
    startAnimatingNode: (_id, _node, { iterations }, done) =>
      iterations !== -1 && setTimeout(() => done({ finished: true }), 200),
  }),
  PlatformConstants: inert({}, { Version: 35, reactNativeVersion: { major: 0, minor: 81 } }),
  DeviceInfo: inert({}, { Dimensions: { window: metrics, screen: metrics } }),
  NativeReactNativeFeatureFlagsCxx: {},
  SourceCode: inert({}, { scriptURL: 'assets://index.android.bundle' }),
  Appearance: inert({ getColorScheme: () => 'light' }),
  AccessibilityInfo: inert({
    isReduceMotionEnabled: answerNo,
    isTouchExplorationEnabled: answerNo,
  }),
  NativeUnimoduleProxy: { exportedMethods: {}, modulesConstants: {} },
  ...Object.fromEntries(
    [
      'DeviceEventManager',
      'ImageLoader',
      'RNCDatePicker',
      'RNCMaterialDatePicker',
      'RNCMaterialTimePicker',
      'RNCTimePicker',
      'RNGestureHandlerModule',
      'SoundManager',
      'StatusBarManager',
    ].map((name) => [name, inert()])
  ),
};

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$UnifiedNativeModuleProxy: true,
  RN$registerCallableModule: (name: string, load: () => unknown) => (callable[name] = load),
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  nativeModuleProxy: modules,
  nativeLoggingHook: (text: string, level: number) => level >= ERROR_LEVEL && reportFault(text),
  __nativeComponentRegistry__hasComponent: () => true,
  // Reanimated then animates in JavaScript, with no second runtime. Nothing else reads this.
  process: { env: { JEST_WORKER_ID: '1' } },
});

Object.assign(commands, {
  emit,
  showScreen: () => globalThis.RN$AppRegistry.runApplication('main', { rootTag: 1, fabric: true }),
});
