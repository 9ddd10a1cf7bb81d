import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** Shows whether the row or tile around it is selected. */
export function Tick({ selected }: { selected: boolean }): ReactElement {
  return (
    <View
      className={`size-6 items-center justify-center rounded-full border-2 ${selected ? 'border-accent bg-accent' : 'border-outline bg-page'}`}>
      {selected && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}
