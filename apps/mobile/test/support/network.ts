import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

type Link = 'wifi' | 'hotspot' | 'none';
let link: Link = 'wifi';

export const networkCost = Platform.select({
  ios: { isExpensive: () => link !== 'wifi', addListener() {} },
});

export function setNetwork(next: Link) {
  link = next;
  const isConnected = link !== 'none';
  const details = { isConnectionExpensive: link === 'hotspot' && Platform.OS === 'android' };
  for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls)
    listener({ isConnected, type: isConnected ? 'wifi' : 'none', details });
}
