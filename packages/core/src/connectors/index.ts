export { createConnectors, type Connectors } from './connectors';
export {
  countServices,
  createCatalogue,
  createConnectorAccounts,
  needsAttention,
  searchCatalogue,
  worthListing,
  type CatalogueSection,
} from './lists';
