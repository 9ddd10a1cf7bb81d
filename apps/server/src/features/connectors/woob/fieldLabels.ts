import type { ConnectorField } from '@docvault/protocol';

import type { Field, Text } from '../kit/connector';

// Modules label their fields in French or in English. The usual labels are given in both.
const USUAL: [RegExp, Text][] = [
  [/^(identifiant|login|user ?name|nom d'utilisateur)$/i, { en: 'Login', fr: 'Identifiant' }],
  [/^(password|(votre )?mot de passe)$/i, { en: 'Password', fr: 'Mot de passe' }],
  [
    /^((adresse|your) )?e-?mail( address| de connexion)?$/i,
    { en: 'E-mail address', fr: 'Adresse e-mail' },
  ],
  [/^e-mail ou identifiant$/i, { en: 'E-mail or login', fr: 'E-mail ou identifiant' }],
  [/^(numéro|code|identifiant) client$/i, { en: 'Customer number', fr: 'Numéro client' }],
  [/^code (secret|confidentiel)$/i, { en: 'Secret code', fr: 'Code secret' }],
  [/^code personnel$/i, { en: 'Personal code', fr: 'Code personnel' }],
  [/^code d'accès$/i, { en: 'Access code', fr: 'Code d’accès' }],
  [/^date de naissance$/i, { en: 'Date of birth', fr: 'Date de naissance' }],
  [/^type de compte$/i, { en: 'Account type', fr: 'Type de compte' }],
  [/^banque$/i, { en: 'Bank', fr: 'Banque' }],
  [/^région$/i, { en: 'Region', fr: 'Région' }],
  [/^caisse régionale$/i, { en: 'Regional bank', fr: 'Caisse régionale' }],
  [/^yes$/i, { en: 'Yes', fr: 'Oui' }],
  [/^no$/i, { en: 'No', fr: 'Non' }],
];

/** The app says itself that a field is optional. */
const OPTIONAL_MARK = / \(option(al|nel)\)$/i;

function worded(label: string): Text {
  const bare = label.replace(OPTIONAL_MARK, '');
  return USUAL.find(([pattern]) => pattern.test(bare))?.[1] ?? bare;
}

/** A module's field as people should read it. Names and values stay as the module has them. */
export function readableField(field: ConnectorField): Field {
  return {
    ...field,
    label: worded(field.label),
    choices: field.choices
      ?.filter(({ label }) => !/do not use/i.test(label))
      .map(({ value, label }) => ({
        value,
        // Some modules repeat the value, a host or a code, after the name.
        label: worded(label.replace(` (${value})`, '').replace(` ( ${value} )`, '')),
      })),
  };
}
