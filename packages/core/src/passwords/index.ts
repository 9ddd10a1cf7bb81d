export { CONTINUATION, toBitwardenJson } from './bitwarden';
export {
  characterClasses,
  defaultRecipe,
  generatedLength,
  generatePassword,
  type CharacterClass,
  type Recipe,
} from './generator';
export { emptyLogin, loginFields, tidyLogin } from './login';
export { parseWebsite } from './website';
