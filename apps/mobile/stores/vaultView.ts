import { defaultRecipe, type Recipe } from '@docvault/core/passwords';
import { create } from 'zustand';

interface VaultView {
  /** The app is out of sight or in the app switcher. */
  covered: boolean;
  /** Face ID would undo "Lock now" at once if it were offered unasked. */
  lockedByHand: boolean;
  /** The generator's last settings. */
  recipe: Recipe;
}

export const useVaultView = create<VaultView>(() => ({
  covered: false,
  lockedByHand: false,
  recipe: defaultRecipe,
}));
