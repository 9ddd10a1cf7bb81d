// Runs inside Hermes before the app's bundle, in place of all that is native on a phone.
import './engine';
import './reactNative';
import './expo';
