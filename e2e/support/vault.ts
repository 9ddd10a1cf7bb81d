import type { Phone } from './app';

export const MASTER_PASSWORD = 'girafe tambour nuage orange';

/** Fills the set-up form that is on the screen. */
export async function setUpVault(phone: Phone, password = MASTER_PASSWORD) {
  const { master, setUp } = phone.text.vault;
  await phone.fill(master.label, password);
  await phone.fill(master.repeat, password);
  await phone.press(setUp.submit);
  await phone.gone(setUp.title);
}

/** Fills the unlock form that is on the screen. */
export async function unlockVault(phone: Phone, password = MASTER_PASSWORD) {
  const { master, unlock } = phone.text.vault;
  await phone.see(unlock.title);
  await phone.fill(master.label, password);
  await phone.press(unlock.submit);
  await phone.gone(unlock.title);
}

type Fields = Partial<Record<keyof Phone['text']['vault']['fields'], string>>;

export async function fillLogin(phone: Phone, fields: Fields) {
  for (const [field, value] of Object.entries(fields))
    await phone.fill(phone.text.vault.fields[field], value);
}

/** Starts and ends on the Pass tab. */
export async function addLogin(phone: Phone, fields: Fields) {
  await phone.press(phone.text.vault.list.add);
  await fillLogin(phone, fields);
  await phone.press(phone.text.common.save);
  await phone.gone(phone.text.vault.form.new);
}

export async function openVaultSetting(phone: Phone, title: string) {
  await phone.press(phone.text.vault.list.more);
  await phone.press(phone.text.vault.settings.title);
  await phone.press(title);
}
