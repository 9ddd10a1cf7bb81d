import { create } from 'zustand';

import type { IconName } from '~/components/common/Icon';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export interface Prompt extends Confirmation {
  label: string;
  initialValue?: string;
  /** How much of it typing replaces, where that is not all. */
  selectedLength?: number;
  /** If it rejects, the dialog stays open with the reason under the text. */
  onSubmit(text: string): unknown;
}

export interface MenuAction {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  /** Set on every action of a menu that picks one of several. */
  selected?: boolean;
  /** Runs once the sheet has closed. A rejection shows as a toast. */
  onPress(): unknown;
}

export interface Menu {
  title: string;
  actions: (MenuAction | false | undefined)[];
}

export type Question = (Confirmation | Prompt) & { answer(confirmed: boolean): void };

export const useOverlays = create<{ question?: Question; menu?: Menu }>(() => ({}));

function ask(content: Confirmation | Prompt): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const question: Question = {
      ...content,
      answer(confirmed) {
        if (useOverlays.getState().question === question)
          useOverlays.setState({ question: undefined });
        resolve(confirmed);
      },
    };
    useOverlays.setState({ question });
  });
}

export const confirm: (confirmation: Confirmation) => Promise<boolean> = ask;

/** Asks for one line of text. It resolves to whether `onSubmit` went through. */
export const prompt: (request: Prompt) => Promise<boolean> = ask;

export function showMenu(menu: Menu): void {
  useOverlays.setState({ menu });
}

/** A menu as a question. It gives nothing if it is closed with no choice. */
export function choose<Value>(
  title: string,
  options: (Omit<MenuAction, 'onPress'> & { value: Value })[]
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const actions = options.map((option) => ({ ...option, onPress: () => resolve(option.value) }));
    showMenu({ title, actions });
    const stop = useOverlays.subscribe(({ menu }) => {
      if (menu?.actions === actions) return;
      stop();
      // The sheet closes just before it runs the chosen action.
      queueMicrotask(() => resolve(undefined));
    });
  });
}

export function closeOverlays(): void {
  useOverlays.getState().question?.answer(false);
  useOverlays.setState({ menu: undefined });
}
