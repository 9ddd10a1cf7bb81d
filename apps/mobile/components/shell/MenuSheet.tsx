import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Sheet, Text } from '~/components/common';
import { toast } from '~/services/toast';
import { useOverlays, type Menu, type MenuAction } from '~/stores/overlays';

const close = (): void => useOverlays.setState({ menu: undefined });

async function choose(action: MenuAction): Promise<void> {
  close();
  try {
    await action.onPress();
  } catch (error) {
    toast.failure(error);
  }
}

function MenuRow({ action }: { action: MenuAction }): ReactElement {
  const { label, icon, destructive, selected } = action;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => choose(action)}
      className="-mx-3 min-h-[52px] flex-row items-center gap-4 rounded-card px-3 active:bg-neutralTint">
      {icon && <Icon name={icon} color={destructive ? 'errorText' : 'muted'} />}
      <Text tone={destructive ? 'error' : 'ink'} className="flex-1">
        {label}
      </Text>
      {selected && <Icon name="check" color="accentText" />}
    </Pressable>
  );
}

export function MenuSheet({ menu }: { menu: Menu }): ReactElement {
  return (
    <Sheet visible title={menu.title} onClose={close}>
      <View>
        {menu.actions.map((action, index) => action && <MenuRow key={index} action={action} />)}
      </View>
    </Sheet>
  );
}
