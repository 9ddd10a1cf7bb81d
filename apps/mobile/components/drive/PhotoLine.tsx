import type { DriveEntry } from '@docvault/core/drive';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from './Thumbnail';

import { Tick } from '~/components/common';
import type { Selectable } from '~/hooks/selection/useSelection';

function Tile({ photo, selected, ...presses }: { photo: DriveEntry } & Selectable): ReactElement {
  return (
    <Pressable
      {...presses}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={photo.name}
      className="flex-1 active:opacity-60">
      <Thumbnail file={photo} tone="neutral" className="aspect-square rounded-card" />
      {selected !== undefined && (
        <View className="absolute bottom-1.5 right-1.5">
          <Tick selected={selected} />
        </View>
      )}
    </Pressable>
  );
}

interface PhotoLineProps {
  photos: DriveEntry[];
  columns: number;
  propsOf(photo: DriveEntry): Selectable;
}

/** One line of the grid. Tiles are keyed by column, so that the list recycles them. */
export function PhotoLine({ photos, columns, propsOf }: PhotoLineProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: columns }, (_, column) => {
        const photo = photos[column];
        if (!photo) return <View key={column} className="flex-1" />;
        return <Tile key={column} photo={photo} {...propsOf(photo)} />;
      })}
    </View>
  );
}
