import auth from './auth.json';
import banks from './banks.json';
import common from './common.json';
import connectors from './connectors.json';
import drive from './drive.json';
import errors from './errors.json';
import home from './home.json';
import inbox from './inbox.json';
import notes from './notes.json';
import papers from './papers.json';
import search from './search.json';
import selection from './selection.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sync from './sync.json';
import vault from './vault.json';

export const en = {
  auth,
  banks,
  common,
  connectors,
  drive,
  errors,
  home,
  inbox,
  notes,
  papers,
  search,
  selection,
  settings,
  sharing,
  sync,
  vault,
};
