import { escapeHtml } from '@/domain/text'

/** Markup that is safe to insert. Only `html` creates it from values. */
export interface Html {
  markup: string
}

export type HtmlContent = Html | string | number | false | null | readonly HtmlContent[]

function renderContent(content: HtmlContent): string {
  if (content === false || content === null) return ''
  if (typeof content === 'string' || typeof content === 'number') return escapeHtml(String(content))
  return 'markup' in content ? content.markup : content.map(renderContent).join('')
}

/** A template tag that escapes every inserted string, so that a user's text stays text. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return {
    markup: literals.reduce(
      (markup, literal, index) => markup + renderContent(contents[index - 1]) + literal,
    ),
  }
}
