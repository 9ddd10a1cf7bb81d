export { createConnectors, type Connectors } from './connectors';
export {
  createCatalogue,
  createConnectorAccounts,
  needsAttention,
  searchCatalogue,
  type CatalogueSection,
} from './lists';
