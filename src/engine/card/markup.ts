export interface Markup {
  readonly source: string;
}
type Part = Markup | readonly Markup[] | string | number | false | undefined;

function sourceOf(part: Part): string {
  if (part === undefined || part === false) return '';
  if (typeof part !== 'object') return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return 'source' in part ? part.source : part.map(sourceOf).join('');
}

/** A template that escapes everything put into it, except other markup. */
export const markup = (pieces: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: pieces.map((piece, index) => piece + sourceOf(parts[index])).join(''),
});

/** A paragraph with a bold lead. Without text there is none. */
export const remark = (lead: string, text: string | undefined): Markup =>
  text ? markup`<p><b>${lead}:</b> ${text}</p>` : markup``;
