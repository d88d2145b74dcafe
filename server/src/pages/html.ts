/** Markup that `html` inserts without escaping it again. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | undefined;

function toMarkup(value: HtmlValue): string {
  if (value === false || value === undefined) return "";
  if (typeof value === "object") return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
