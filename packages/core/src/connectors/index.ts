export {
  countServices,
  createCatalogue,
  otherWayOf,
  searchCatalogue,
  type CatalogueSection,
} from './catalogue';
export { createConnectors, type Connectors, type Sequel } from './connectors';
export { createConnectorAccounts, nameOf, needsAttention, worthListing } from './lists';
export { createSuggestions } from './suggestions';
export { createSiteRemote, typingBetween } from './takeOver';
