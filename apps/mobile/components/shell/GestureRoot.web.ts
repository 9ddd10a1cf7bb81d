// In a browser gestures need no root, so their library can come later.
export { View as GestureRoot } from 'react-native';
