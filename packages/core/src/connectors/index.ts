export { createConnectors, type Connectors } from './connectors';
export {
  countServices,
  createCatalogue,
  createConnectorAccounts,
  nameOf,
  needsAttention,
  searchCatalogue,
  worthListing,
  type CatalogueSection,
} from './lists';
