class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;

type Part = string | Html | false | Part[];

function sourceOf(part: Part): string {
  if (part === false) return '';
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (part instanceof Markup) return part.source;
  return part.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The only way to make markup. Every string placed in it is escaped. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(String.raw({ raw: literals }, ...parts.map(sourceOf)));
}
