import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentPropsWithRef<typeof View>;

/**
 * A browser reports a row's size some time after it changed. If the list has shrunk meanwhile,
 * FlashList throws on the row's former index, so only a row that is still there may answer.
 */
export function ListCell({ onLayout, ...cell }: ListCellProps): ReactElement {
  const current = useRef<typeof onLayout>(undefined);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => (current.current = undefined);
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => current.current?.(event)} />;
}
