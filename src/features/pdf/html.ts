/** Markup that is safe to insert. Only the `html` tag creates it. */
export type Html = { readonly markup: string }

type HtmlValue = string | null | Html | Html[]

/** A template tag that escapes every interpolated string, so that users' text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) }
}

function renderValue(value: HtmlValue): string {
  if (value === null) return ''
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup
}
