import { generatePassword, type Recipe } from '@docvault/core/passwords';
import { useState } from 'react';

import { randomBytes } from '~/services/sodium';
import { useVaultView } from '~/stores/vaultView';

export interface Generator {
  password: string;
  recipe: Recipe;
  /** Draws another password, with these changes to the recipe. */
  draw(change?: Partial<Recipe>): void;
}

const generate = (recipe: Recipe): string => generatePassword(recipe, randomBytes);

export function useGenerator(): Generator {
  const recipe = useVaultView((view) => view.recipe);
  const [password, setPassword] = useState(() => generate(recipe));
  return {
    password,
    recipe,
    draw(change) {
      const next = { ...recipe, ...change };
      setPassword(generate(next));
      useVaultView.setState({ recipe: next });
    },
  };
}
