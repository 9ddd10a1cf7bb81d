import { connectorCategories, mostUsedFirst, type ConnectorDef } from '@docvault/protocol';
import { getDomain } from 'tldts';

import type { Connector, Definition, Text } from './connector';

type Language = keyof Exclude<Text, string>;

/** Asked at each use, so one that reads the data folder needs no restart, and should cache. */
export type ConnectorSource = () => Connector[] | Promise<Connector[]>;

function present(
  { frenchName, mailDomains: _, ...definition }: Definition,
  language: Language
): ConnectorDef {
  const say = (text: Text): string => (typeof text === 'string' ? text : text[language]);
  return {
    ...definition,
    name: say({ en: definition.name, fr: frenchName ?? definition.name }),
    help: definition.help && say(definition.help),
    fields: definition.fields.map((field) => ({
      ...field,
      label: say(field.label),
      help: field.help && say(field.help),
      choices: field.choices?.map(({ value, label }) => ({ value, label: say(label) })),
    })),
  };
}

/** The services that this server can fetch from. */
export class Catalogue {
  readonly #sources: ConnectorSource[] = [];

  /** Where two sources give one slug, the later wins. */
  add(source: ConnectorSource): void {
    this.#sources.push(source);
  }

  async bySlug(): Promise<Map<string, Connector>> {
    const connectors = (await Promise.all(this.#sources.map((source) => source()))).flat();
    return new Map(connectors.map((connector) => [connector.definition.slug, connector]));
  }

  async find(slug: string): Promise<Connector | undefined> {
    return (await this.bySlug()).get(slug);
  }

  /** The services that write from a host or an e-mail address, most used first. */
  async mailingFrom(sender: string): Promise<Definition[]> {
    const domain = getDomain(sender) ?? '';
    const all = await this.#definitions();
    return all.filter(({ mailDomains }) => mailDomains?.includes(domain)).sort(mostUsedFirst);
  }

  /** By category. `also` are entries that are only to be shown. */
  async list(language: Language, also: Definition[] = []): Promise<ConnectorDef[]> {
    const definitions = await this.#definitions();
    const slugs = new Set<string | undefined>(definitions.map(({ slug }) => slug));
    const place = ({ category }: ConnectorDef): number => connectorCategories.indexOf(category);
    return [...definitions, ...also]
      .map((each) => (slugs.has(each.otherWay) ? each : { ...each, otherWay: undefined }))
      .map((definition) => present(definition, language))
      .sort(
        (a, b) =>
          place(a) - place(b) || mostUsedFirst(a, b) || a.name.localeCompare(b.name, language)
      );
  }

  async #definitions(): Promise<Definition[]> {
    return [...(await this.bySlug()).values()].flatMap(({ definition, unlisted }) =>
      unlisted ? [] : definition
    );
  }
}

declare module '../../../platform/context' {
  interface Context {
    catalogue: Catalogue;
  }
}
