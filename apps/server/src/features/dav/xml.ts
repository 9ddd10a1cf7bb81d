import { ApiError } from '@docvault/protocol';
import {
  DOMParser,
  NAMESPACE,
  onWarningStopParsing,
  XMLSerializer,
  type Element,
} from '@xmldom/xmldom';
import type { FastifyReply } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Readable } from 'node:stream';

export const DAV = 'DAV:';
export const OWNCLOUD = 'http://owncloud.org/ns';
export const MICROSOFT = 'urn:schemas-microsoft-com:';

const PREFIXES = new Map([
  [DAV, 'd'],
  [OWNCLOUD, 'oc'],
]);
const NAMESPACES = [...PREFIXES].map(([space, prefix]) => `xmlns:${prefix}="${space}"`).join(' ');
const MOST_PROPERTIES = 256;
/** A request declares a namespace once, but each element that is written apart repeats it. */
const NAMESPACE_CHARACTERS = 200;
/** The parser lets these through, and one that was stored would spoil every listing of its folder. */
const UNWRITABLE = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

const parser = new DOMParser({ onError: onWarningStopParsing, locator: false });

const hasShortNamespaces = ({ attributes }: Element): boolean =>
  [...attributes].every(
    ({ namespaceURI, value }) =>
      namespaceURI !== NAMESPACE.XMLNS || value.length <= NAMESPACE_CHARACTERS
  );

const isWritable = (root: Element): boolean =>
  [root, ...root.getElementsByTagName('*')].every(hasShortNamespaces) &&
  !UNWRITABLE.test(serialize(root));

/** The root element, which must be that one of WebDAV's. */
export function parseXml(text: string, rootName: string): Element {
  try {
    const { doctype, documentElement: root } = parser.parseFromString(text, 'application/xml');
    if (!doctype && root && isDav(root, rootName) && isWritable(root)) return root;
  } catch {
    // Refused below, like any other body that cannot be used.
  }
  throw new ApiError(
    'invalidRequest',
    `Expected a well-formed <${rootName}>, with no DOCTYPE and no namespace over ${NAMESPACE_CHARACTERS} characters`
  );
}

export const isDav = (element: Element, name: string): boolean =>
  element.namespaceURI === DAV && element.localName === name;

export const childOf = (parent: Element | undefined, name: string): Element | undefined =>
  [...(parent?.children ?? [])].find((child) => isDav(child, name));

export function requireFew<Property>(properties: Property[]): Property[] {
  if (properties.length > MOST_PROPERTIES)
    throw new ApiError('tooLarge', `A request names at most ${MOST_PROPERTIES} properties`);
  return properties;
}

/** With its namespaces declared, so that it means the same in any document. */
export const serialize = (element: Element): string =>
  new XMLSerializer().serializeToString(element);

/** XML has no way to write the last two code points, which a name may hold. */
export const escape = (text: string): string =>
  text.replace(/[&<>"\ufffe\uffff]/g, (sign) => `&#${Math.min(sign.charCodeAt(0), 0xfffd)};`);

/** A property's name, ready to be written many times. */
export interface Tag {
  key: string;
  empty: string;
  around(xml: string): string;
}

export function tagOf(space: string, name: string): Tag {
  const prefix = PREFIXES.get(space);
  const end = prefix ? `${prefix}:${name}` : name;
  const start = prefix ? end : `${name} xmlns="${escape(space)}"`;
  const [empty, open, close] = [`<${start}/>`, `<${start}>`, `</${end}>`];
  return { key: `${name} ${space}`, empty, around: (xml) => (xml ? open + xml + close : empty) };
}

export const tagOfElement = ({ namespaceURI, localName }: Element): Tag =>
  tagOf(namespaceURI ?? '', localName!);

export function tagOfKey(key: string): Tag {
  const gap = key.indexOf(' ');
  return tagOf(key.slice(gap + 1), key.slice(0, gap));
}

export const propstat = (status: number, properties: string): string =>
  `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 ${status} ${STATUS_CODES[status]}</d:status></d:propstat>`;

export const response = (href: string, propstats: string): string =>
  `<d:response><d:href>${href}</d:href>${propstats}</d:response>`;

export const documentStart = (root: string): string =>
  `<?xml version="1.0" encoding="utf-8"?>\n<d:${root} ${NAMESPACES}>`;

export const documentEnd = (root: string): string => `</d:${root}>\n`;

export const documentOf = (root: string, xml: string): string =>
  documentStart(root) + xml + documentEnd(root);

export const sendXml = (
  reply: FastifyReply,
  status: number,
  xml: string | Readable
): FastifyReply => reply.code(status).type('application/xml; charset=utf-8').send(xml);
