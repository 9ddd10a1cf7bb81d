import type { FieldValues } from '@docvault/protocol';

import { readMailbox } from './readMailbox';
import type { MailboxLogin, MailboxNetwork } from './session';
import { RunFailure, type Connector, type Definition, type Field } from '../../kit/connector';

type Wording = { en: string; fr: string };

interface Preset {
  slug: string;
  name: string;
  host: string;
  /** Whether the service wants only what comes before the @. */
  localPart?: true;
  /** Where to get the password, if it is not the usual one. */
  appPassword?: Wording;
  helpUrl?: string;
}

const PORT = 993;

const PRESETS: Preset[] = [
  {
    slug: 'mail-orange',
    name: 'Orange Mail',
    host: 'imap.orange.fr',
    appPassword: {
      en: 'Orange may ask for a password made for mail apps, which you create in your customer area.',
      fr: 'Orange peut exiger un mot de passe dédié aux logiciels de messagerie, à créer dans votre espace client.',
    },
  },
  { slug: 'mail-free', name: 'Free Mail', host: 'imap.free.fr', localPart: true },
  { slug: 'mail-sfr', name: 'SFR Mail', host: 'imap.sfr.fr' },
  { slug: 'mail-laposte', name: 'Laposte.net', host: 'imap.laposte.net', localPart: true },
  { slug: 'mail-bouygues', name: 'Bouygues Bbox Mail', host: 'imap.bbox.fr' },
  {
    slug: 'mail-gmail',
    name: 'Gmail',
    host: 'imap.gmail.com',
    helpUrl: 'https://myaccount.google.com/apppasswords',
    appPassword: {
      en: 'Not your usual password: create an app password in your Google account. It needs 2-step verification.',
      fr: 'Pas votre mot de passe habituel : créez un mot de passe d’application dans votre compte Google. La validation en deux étapes est requise.',
    },
  },
  {
    slug: 'mail-yahoo',
    name: 'Yahoo Mail',
    host: 'imap.mail.yahoo.com',
    helpUrl: 'https://login.yahoo.com/account/security',
    appPassword: {
      en: 'Not your usual password: create an app password under Account security.',
      fr: 'Pas votre mot de passe habituel : créez un mot de passe d’application dans Sécurité du compte.',
    },
  },
  {
    slug: 'mail-icloud',
    name: 'iCloud Mail',
    host: 'imap.mail.me.com',
    localPart: true,
    helpUrl: 'https://account.apple.com',
    appPassword: {
      en: 'Not your usual password: create an app-specific password in your Apple Account.',
      fr: 'Pas votre mot de passe habituel : créez un mot de passe pour application dans votre compte Apple.',
    },
  },
];

export const mailbox = {
  category: 'mailbox',
  kind: 'documents',
  method: 'mailbox',
  confirmedLive: false,
  help: {
    en: 'Collects the invoices and receipts in your mail, and changes nothing in the mailbox. Billers that mail only a link, such as EDF, Engie or Free, are not reached this way.',
    fr: 'Récupère les factures et reçus de vos e-mails, sans rien modifier dans la boîte. Les fournisseurs qui n’envoient qu’un lien, comme EDF, Engie ou Free, ne sont pas couverts.',
  },
} satisfies Partial<Definition>;

export const addressField: Field = {
  name: 'login',
  label: { en: 'E-mail address', fr: 'Adresse e-mail' },
  type: 'email',
  required: true,
};

const passwordField = (appPassword?: Wording): Field => ({
  name: 'password',
  label: appPassword
    ? { en: 'App password', fr: 'Mot de passe d’application' }
    : { en: 'Password', fr: 'Mot de passe' },
  type: 'password',
  required: true,
  help: appPassword,
});

const GENERIC: Definition = {
  ...mailbox,
  slug: 'imap',
  name: 'Mail (IMAP)',
  fields: [
    {
      name: 'host',
      label: { en: 'IMAP server', fr: 'Serveur IMAP' },
      type: 'text',
      required: true,
      help: {
        en: 'Such as imap.example.org. Outlook and Hotmail take no password, so they cannot be connected this way.',
        fr: 'Par exemple imap.example.org. Outlook et Hotmail n’acceptent pas de mot de passe, et ne peuvent donc pas être connectés ainsi.',
      },
    },
    {
      name: 'port',
      label: { en: 'TLS port', fr: 'Port TLS' },
      type: 'number',
      required: true,
      defaultValue: String(PORT),
    },
    { name: 'login', label: { en: 'Login', fr: 'Identifiant' }, type: 'text', required: true },
    passwordField(),
  ],
};

/** People paste the server as their provider prints it: with a scheme, a port or a slash. */
function typedLogin({ host = '', port, login = '', password = '' }: FieldValues): MailboxLogin {
  const address = `imaps://${host.replace(/^\w+:\/\//, '')}`;
  if (!URL.canParse(address)) throw new RunFailure('unreachable');
  const url = new URL(address);
  return {
    host: url.hostname.toLowerCase(),
    port: Number(url.port || port),
    login,
    proof: { pass: password },
  };
}

function fromPreset(preset: Preset, network: MailboxNetwork): Connector {
  const { slug, name, host, helpUrl, localPart, appPassword } = preset;
  return {
    definition: {
      ...mailbox,
      slug,
      name,
      helpUrl,
      fields: [addressField, passwordField(appPassword)],
    },
    fetch(run) {
      const { login = '', password = '' } = run.credentials;
      const user = localPart ? login.replace(/@.*/, '') : login;
      return readMailbox(
        run,
        { host, port: PORT, login: user, proof: { pass: password } },
        network
      );
    },
  };
}

export function mailboxes(network: MailboxNetwork): Connector[] {
  return [
    ...PRESETS.map((preset) => fromPreset(preset, network)),
    { definition: GENERIC, fetch: (run) => readMailbox(run, typedLogin(run.credentials), network) },
  ];
}
