import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Value = Html | Html[] | string | number | false | undefined;

/** A template tag that escapes every value, except the markup of a nested template. */
export function html(parts: TemplateStringsArray, ...values: Value[]): Html {
  return { markup: String.raw({ raw: parts }, ...values.map(renderValue)) };
}

function renderValue(value: Value): string {
  if (value === false || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}
