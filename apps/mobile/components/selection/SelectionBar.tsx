import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button, Icon, Progress, RoundButton, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import type { SelectionAction } from '~/hooks/selection/useBulkActions';
import type { Selection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { useSelectionWork } from '~/stores/selection';

const ROOM = 4;

function Action({ action, idle }: { action: SelectionAction; idle: boolean }): ReactElement {
  const { run } = useAction(action.onPress);
  const danger = action.destructive && !idle;
  return (
    <Pressable
      role="button"
      disabled={idle}
      onPress={() => run()}
      className="min-h-14 flex-1 items-center justify-center gap-1 rounded-card active:bg-neutralTint">
      <Icon name={action.icon} color={danger ? 'errorText' : idle ? 'outline' : 'ink'} />
      <Text
        variant="caption"
        tone={danger ? 'error' : idle ? 'muted' : 'ink'}
        className="text-center">
        {action.label}
      </Text>
    </Pressable>
  );
}

interface SelectionBarProps<Item> {
  selection: Selection<Item>;
  /** The commonest first: those that do not fit go under "More". */
  actions: (SelectionAction | false | undefined)[];
}

/** Goes under a `List`, and shows while a selection lasts. */
export function SelectionBar<Item>({
  selection,
  actions,
}: SelectionBarProps<Item>): ReactElement | null {
  const work = useSelectionWork((state) => state.work);
  if (!selection.active) return null;

  const count = selection.items.length;
  const title = t('selection.count', { count });
  const all = actions.flatMap((action) => action || []);
  const more: SelectionAction = {
    icon: 'kebab-horizontal',
    label: t('selection.more'),
    onPress: () => showMenu({ title, actions: all.slice(ROOM - 1) }),
  };
  const shown = all.length > ROOM ? [...all.slice(0, ROOM - 1), more] : all;
  return (
    <View
      role="toolbar"
      aria-label={title}
      className="border-t border-hairline bg-raised px-3 py-1">
      <View className="flex-row items-center gap-1">
        <RoundButton icon="x" label={t('selection.end')} onPress={selection.clear} />
        <Text aria-live="polite" variant="strong" className="flex-1">
          {title}
        </Text>
        <Button
          variant="text"
          label={t(selection.hasAll ? 'selection.none' : 'selection.all')}
          onPress={selection.toggleAll}
        />
      </View>
      {work ? (
        <View className="min-h-14 justify-center px-3">
          <Progress label={t('selection.working')} value={work.share} />
        </View>
      ) : (
        <View className="flex-row">
          {shown.map((action) => (
            <Action key={action.label} action={action} idle={count === 0} />
          ))}
        </View>
      )}
    </View>
  );
}
