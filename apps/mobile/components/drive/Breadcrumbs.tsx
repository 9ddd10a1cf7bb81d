import type { DriveEntry } from '@docvault/core/drive';
import { Fragment, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { Icon, Text } from '~/components/common';
import { t } from '~/services/i18n';

interface BreadcrumbsProps {
  path: DriveEntry[];
  onOpen(folderId: string | null): void;
}

export function Breadcrumbs({ path, onOpen }: BreadcrumbsProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const crumbs = [{ id: null, name: t('common.areas.drive') }, ...path];
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      className="-mx-6 -my-3 grow-0"
      contentContainerClassName="items-center px-4">
      {crumbs.map(({ id, name }, position) => (
        <Fragment key={id}>
          {position > 0 && <Icon name="chevron-right" size={14} color="muted" />}
          <Pressable
            role="button"
            onPress={() => onOpen(id)}
            className="min-h-11 min-w-11 max-w-48 justify-center px-2 active:opacity-60">
            <Text
              variant="label"
              numberOfLines={1}
              tone={position < path.length ? 'accent' : 'muted'}>
              {name}
            </Text>
          </Pressable>
        </Fragment>
      ))}
    </ScrollView>
  );
}
