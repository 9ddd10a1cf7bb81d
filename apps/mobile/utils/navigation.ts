import type { DriveTree } from '@docvault/core/drive';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** From a screen outside the tabs. A folder that is not in the user's tree is someone else's. */
export function openFolder(tree: DriveTree, id: string): void {
  if (tree.get(id)) router.dismissTo({ pathname: '/drive', params: { folder: id } });
  else router.push(`/shared/${id}`);
}

/** Gives Android's Back button another job, until the function that this returns is called. */
export function takeBackButton(onPress: () => unknown): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => listener.remove();
}
