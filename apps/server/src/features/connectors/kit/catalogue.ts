import { connectorCategories, type ConnectorDef } from '@docvault/protocol';

import type { Connector, Definition, Text } from './connector';

type Language = keyof Exclude<Text, string>;

/** Asked at each use, so one that reads the data folder needs no restart, and should cache. */
export type ConnectorSource = () => Connector[] | Promise<Connector[]>;

function present(definition: Definition, language: Language): ConnectorDef {
  const say = (text: Text): string => (typeof text === 'string' ? text : text[language]);
  return {
    ...definition,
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

  async list(language: Language): Promise<ConnectorDef[]> {
    const rank = ({ category }: ConnectorDef): number => connectorCategories.indexOf(category);
    return [...(await this.bySlug()).values()]
      .map(({ definition }) => present(definition, language))
      .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name, language));
  }
}

declare module '../../../platform/context' {
  interface Context {
    catalogue: Catalogue;
  }
}
