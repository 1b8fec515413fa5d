const HTML_SPECIAL_CHARACTERS = /[&<>"']/g;

export interface Markup {
  source: string;
}

type Content = string | number | false | undefined | Markup | readonly Markup[];

function renderContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content !== 'object') {
    return String(content).replace(HTML_SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'source' in content ? content.source : content.map(renderContent).join('');
}

/** Template tag that escapes every interpolated value, except other `Markup`. */
export function buildMarkup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + renderContent(values[index])).join('') };
}
