export { toBitwardenJson } from './bitwarden';
export {
  characterClasses,
  defaultRecipe,
  generatedLength,
  generatePassword,
  type CharacterClass,
  type Recipe,
} from './generator';
export { emptyLogin, tidyLogin } from './login';
export { createStrengthMeter, strengths, type Strength, type StrengthMeter } from './strength';
export { parseWebsite, type Website } from './website';
