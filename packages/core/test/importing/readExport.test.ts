import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { readExport } from '../../src/importing';
import { emptyLogin, toBitwardenJson } from '../../src/passwords';

const read = (file: string | Buffer) => readExport(Buffer.from(file));
const table = (...rows: string[]) => rows.join('\n');

const bank = { name: 'Bank', url: 'https://bank.example', username: 'me', password: ' é,"€" ' };
const PASSWORD = '" é,""€"" "';

test.each([
  [
    'Chrome',
    'name,url,username,password,note',
    `Bank,https://bank.example,me,${PASSWORD},PIN 1`,
    { notes: 'PIN 1' },
  ],
  [
    'Chrome on Android',
    'name,url,username,password',
    `,android://c2lnbmVk@example.bank.app/,me,${PASSWORD}`,
    { name: 'example.bank.app', url: 'android://c2lnbmVk@example.bank.app/' },
  ],
  [
    'Firefox',
    '"url","username","password","httpRealm","formActionOrigin","guid","timeCreated","timeLastUsed","timePasswordChanged"',
    `"https://bank.example","me",${PASSWORD},,"https://bank.example","{1}","16","17","18"`,
    { name: 'bank.example' },
  ],
  [
    'Safari',
    'Title,URL,Username,Password,Notes,OTPAuth',
    `Bank,https://bank.example,me,${PASSWORD},"one\ntwo",otpauth://totp/x?secret=AB`,
    { notes: 'one\ntwo\n\nTOTP: otpauth://totp/x?secret=AB' },
  ],
  [
    'Bitwarden',
    'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp',
    `Money,,login,Bank,,"pin: 1\npuk: 2",0,"https://bank.example,m.bank.example",me,${PASSWORD},AB`,
    { notes: 'URL: m.bank.example\nTOTP: AB\npin: 1\npuk: 2\nFolder: Money' },
  ],
  [
    'KeePassXC',
    '"Group","Title","Username","Password","URL","Notes","TOTP","Icon","Last Modified","Created"',
    `"Root/Money","Bank","me",${PASSWORD},"https://bank.example","","","0","2026-01-01T00:00:00Z","2026-01-01T00:00:00Z"`,
    { notes: 'Folder: Root/Money' },
  ],
  [
    '1Password',
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes',
    `Bank,https://bank.example,me,${PASSWORD},,false,true,money;home,`,
    { notes: 'Archived: true\nTags: money;home' },
  ],
  [
    'LastPass',
    'url,username,password,totp,extra,name,grouping,fav',
    `http://sn,me,${PASSWORD},,A secure note,Bank,(none),0`,
    { url: '', notes: 'A secure note' },
  ],
  [
    'Dashlane',
    'username,username2,username3,title,password,note,url,category,otpUrl',
    `me,other,,Bank,${PASSWORD},,https://bank.example,Money,AB`,
    { notes: 'TOTP: AB\ncategory: Money\nusername2: other' },
  ],
  [
    'Proton Pass',
    'type,name,url,autofillUrls,email,username,password,note,totp,createTime,modifyTime,vault',
    `login,Bank,"https://bank.example, https://b.example","[{""url"":""https://bank.example""},{""url"":""https://c.example""}]",me,,${PASSWORD},,,16,17,Home`,
    { notes: 'URL: https://b.example\nURL: https://c.example\nvault: Home' },
  ],
])('the columns of %s', (_manager, header, row, expected) => {
  expect(read(table(header, row))).toEqual({
    logins: [{ ...bank, notes: '', ...expected }],
    unreadable: [],
  });
});

describe('a table that was saved again', () => {
  const logins = [
    { ...bank, notes: 'one\ntwo' },
    { ...emptyLogin, name: 'Société', password: '0;1\t2|3' },
  ];
  const saved = (options: Papa.UnparseConfig = {}) =>
    Papa.unparse(logins, { newline: '\n', ...options });

  test.each([
    ['with semicolons and a hint', `sep=;\n${saved({ delimiter: ';' })}`],
    ['with Windows line ends and a mark', `\ufeff${saved().replaceAll('\n', '\r\n')}`],
    ['with old Mac line ends', saved({ newline: '\r' })],
    ['with both line ends', saved().replace('\n', '\r\n')],
    ['as Unicode text', Buffer.from(`\ufeff${saved({ delimiter: '\t' })}`, 'utf16le')],
    ['in Windows-1252', Buffer.from(saved().replace('€', '\x80'), 'latin1')],
    ['with a title and empty rows', table('My passwords,,,,', ',,,,', saved(), ',,,,', '')],
    [
      'with its columns moved',
      saved({ columns: ['notes', 'username', 'name', 'url', 'password'] }),
    ],
    [
      'with spaces after commas',
      table(
        'name, url, username, password, notes',
        `Bank, https://bank.example, me,${PASSWORD},"one\ntwo"`,
        'Société, , , 0;1\t2|3, '
      ),
    ],
  ])('%s gives the same logins', (_how, file) => {
    expect(read(file)).toEqual({ logins, unreadable: [] });
  });

  test('keeps any password to the letter', () => {
    const password = fc.string({ unit: fc.constantFrom(...' ,;"\'\t\r\n\\=aé😀'), minLength: 1 });
    const shape = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n'),
      quotes: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(password, { minLength: 1 }), shape, (passwords, options) => {
        const file = Papa.unparse(
          passwords.map((password) => ({ name: 'Site', password })),
          options
        );
        expect(read(file).logins.map(({ password }) => password)).toEqual(passwords);
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});

test('each row that cannot be trusted is listed with its cause, and the others are read', () => {
  const { logins, unreadable } = read(
    table(
      'name,url,username,password,note',
      'Good,,me,secret,',
      'Number,,me,1.23457E+15,',
      'Formula,,me,#NAME?,',
      'Shifted,,me,pass,word,a note',
      ',chrome://FirefoxAccounts,id,keys,',
      `Long,,me,secret,${'n'.repeat(70_000)}`,
      'Open,,me,"secret,'
    )
  );
  expect(logins.map(({ name }) => name)).toEqual(['Good']);
  expect(unreadable.map(({ position, name, fault }) => [position, name, fault])).toEqual([
    [3, 'Number', 'spreadsheet'],
    [4, 'Formula', 'spreadsheet'],
    [5, undefined, 'columns'],
    [6, 'id', 'notALogin'],
    [7, 'Long', 'tooLarge'],
    [8, undefined, 'quotes'],
  ]);
  expect(read('name,username,password\nCut,m').unreadable).toMatchObject([{ fault: 'columns' }]);
});

test.each([
  ['importEncrypted', '{"encrypted":true,"passwordProtected":true,"data":"2.a|b|c"}'],
  ['importEncrypted', Buffer.from('03d9a29a67fb4bb5', 'hex')],
  ['importEncrypted', '-----BEGIN PGP MESSAGE-----\n\nabc'],
  ['importArchive', Buffer.from('504b03041400', 'hex')],
  ['importJsonBroken', '{"items":[{"name":"Ba'],
  ['importUnknown', '{"items":[{"title":"Bank"}]}'],
  ['importUnknown', 'date,amount\n2026-01-01,12'],
  [
    'importUnknown',
    'Bank,me,secret,https://bank.example\nMail,username,password,https://mail.example',
  ],
  ['importEmpty', 'name,url,username,password\n'],
  ['importEmpty', ''],
  ['importTooLarge', `name,password${'\na,b'.repeat(20_001)}`],
])('a wrong file is refused with %s (%#)', (code, file) => {
  expect(() => read(file)).toThrow(code);
});

describe('Bitwarden’s JSON', () => {
  test('what has no field of ours goes into the notes', () => {
    const { name, username, password } = bank;
    const uris = [{ uri: bank.url }, { uri: 'https://b.example' }];
    const items = [
      {
        id: '1',
        type: 1,
        name,
        folderId: 'f',
        revisionDate: '2026-01-01',
        fields: [{ name: 'pin', value: '1', type: 1 }],
        passwordHistory: [{ lastUsedDate: '2025-01-01', password: 'earlier' }],
        login: { uris, username, password, totp: 'AB' },
      },
      { type: 3, name: 'Visa', notes: 'Joint', card: { number: '4111', code: null } },
      null,
    ];
    expect(read(JSON.stringify({ folders: [{ id: 'f', name: 'Money' }], items }))).toEqual({
      logins: [
        {
          ...bank,
          notes:
            'URL: https://b.example\nTOTP: AB\npin: 1\nFolder: Money\npasswordHistory.0.password: earlier',
        },
        { ...emptyLogin, name: 'Visa', notes: 'Joint\n\ncard.number: 4111' },
      ],
      unreadable: [{ position: 3, fault: 'notALogin' }],
    });
  });

  test('our export fits Bitwarden’s limits however long a value is, and comes back whole', () => {
    const long = (text: string) => text.repeat(3000);
    const logins = [
      { ...bank, notes: '' },
      {
        name: long('n'),
        url: long('url'),
        username: long('é'),
        password: long(' p'),
        notes: long('😀é\n'),
      },
    ];
    const json = toBitwardenJson(logins.map((login, id) => ({ id: String(id), login })));
    expect(read(json).logins).toEqual(logins);

    // "2.<IV>|<AES-CBC>|<MAC>", which its server measures.
    const encrypted = (text: string) =>
      `2.${[16, (Buffer.byteLength(text) | 15) + 1, 32].map((bytes) => Buffer.alloc(bytes).toString('base64')).join('|')}`;
    const { name, notes, fields, login } = JSON.parse(json).items[1];
    for (const [value, limit] of [
      [name, 1000],
      [login.username, 1000],
      [login.password, 5000],
      [login.uris[0].uri, 10_000],
      [notes, 10_000],
      ...fields.map(({ value }) => [value, 5000]),
    ])
      expect(encrypted(value).length).toBeLessThanOrEqual(limit);
  });
});
