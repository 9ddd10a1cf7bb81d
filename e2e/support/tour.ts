import type { Phone } from './app';
import { furnish } from './furnish';
import { addLogin, setUpVault } from './vault';
import type { TestServer } from '../../apps/server/test/support/server';

/** Follows a link without loading the page again, which would lock the vault. */
export const follow = ({ page }: Phone, route: string) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${route}`);

const idOnScreen = ({ page }: Phone) => page.url().match(/[\da-f-]{36}/)[0];

type Stop = [routeFile: string, link: string, landmark: string];

/** Fills the account of a phone that is signed in, and lists the screens with what each must show. */
export async function prepareTour(server: TestServer, phone: Phone): Promise<Stop[]> {
  const { banks, common, connectors, drive, papers, settings, vault } = phone.text;

  await phone.tab(common.areas.pass);
  await setUpVault(phone);
  await addLogin(phone, { name: 'Library', username: 'reader', password: 'tU7!kq2#Lm9x' });
  await phone.press(/Library.*reader/s);
  await phone.see(vault.fields.password);
  const login = idOnScreen(phone);

  await follow(phone, '/connectors/connect/demo-telecom');
  await phone.page.getByLabel(/^(Login|Identifiant)$/).fill('customer');
  await phone.fill(vault.fields.password, 'demo');
  await phone.press(connectors.form.connect);
  await phone.see(connectors.seeDocuments);
  const service = idOnScreen(phone);

  const { file, paper, note, received, bankAccount } = await furnish(server, await server.signIn());
  return [
    ['(tabs)/index', '/', 'Demo Telecom'],
    ['(tabs)/drive', '/drive', 'Housing'],
    ['(tabs)/papers', '/papers', 'Passport'],
    ['(tabs)/notes', '/notes', note.title],
    ['(tabs)/pass', '/pass', 'Library'],
    ['banks/index', '/banks', bankAccount.label],
    ['banks/[id]', `/banks/${bankAccount.id}`, banks.spending],
    ['connectors/index', '/connectors', 'Demo Telecom'],
    ['connectors/catalogue', '/connectors/catalogue', 'Ameli'],
    ['connectors/connect/[slug]', '/connectors/connect/imap', connectors.form.privacy],
    ['connectors/[id]/index', `/connectors/${service}`, connectors.facts.lastRun],
    // With no site on show, it leads to the account.
    ['connectors/[id]/take-over', `/connectors/${service}/take-over`, connectors.facts.lastRun],
    ['connectors/[id]/edit', `/connectors/${service}/edit`, connectors.form.save],
    ['files/[id]', `/files/${file.id}`, file.name],
    ['files/backup', '/files/backup', drive.backup.phoneOnlyTitle],
    ['files/kept', '/files/kept', drive.kept.noneTitle],
    ['files/photos', '/files/photos', String(new Date(file.modifiedAt).getFullYear())],
    ['files/move', `/files/move?id=${file.id}`, drive.move.here],
    // With no selection, it leads to the drive.
    ['files/place', '/files/place', 'Housing'],
    ['files/receive', '/files/receive', phone.text.inbox.emptyTitle],
    ['files/trash', '/files/trash', 'Blurred scan.png'],
    ['files/versions', `/files/versions?id=${file.id}`, drive.versions.noneTitle],
    ['notes/[id]', `/notes/${note.id}`, phone.text.notes.status.saved],
    ['papers/new', '/papers/new', papers.add.photo],
    ['papers/[id]', `/papers/${paper.id}`, papers.fields.createdAt],
    ['papers/edit', `/papers/edit?id=${paper.id}`, papers.fields.issuer],
    ['papers/offers', '/papers/offers', papers.offers.noneTitle],
    ['papers/payment', `/papers/payment?id=${paper.id}`, papers.payment.link],
    ['pass/[id]', `/pass/${login}`, 'reader'],
    ['pass/edit', `/pass/edit?id=${login}`, vault.form.edit],
    ['pass/generator', '/pass/generator', vault.generator.digits],
    ['pass/settings', '/pass/settings', vault.settings.lockHint],
    ['pass/change-password', '/pass/change-password', vault.change.subtitle],
    ['pass/export', '/pass/export', vault.export.warningTitle],
    ['pass/import', '/pass/import', vault.import.subtitle],
    ['pass/compare', `/pass/compare?id=${login}`, vault.conflict.settled],
    ['pass/carry-over', '/pass/carry-over', vault.carryOver.submit],
    ['pass/recover', '/pass/recover', vault.recover.solved],
    ['pass/reset', '/pass/reset', vault.reset.lostTitle],
    ['search', '/search', phone.text.search.start.title],
    ['settings/index', '/settings', 'owner@example.org'],
    ['settings/storage', '/settings/storage', settings.storage.versionsBytes.hint],
    ['settings/two-factor', '/settings/two-factor', settings.twoFactor.offTitle],
    ['settings/computers', '/settings/computers', settings.computers.none],
    ['settings/app-password', '/settings/app-password', settings.computers.addSubtitle],
    ['settings/delete-account', '/settings/delete-account', settings.deletion.warning],
    ['share', `/share?type=file&id=${file.id}&name=${file.name}`, 'guest@example.org'],
    ['shared/index', '/shared', received.name],
    ['shared/mine', '/shared/mine', 'guest@example.org'],
    ['shared/[id]', `/shared/${received.id}`, 'Tickets.png'],
    ['+not-found', '/nowhere', common.noSuchScreen],
  ];
}
