import escape from 'lodash/escape';

import { REPORT_STYLES } from './reportStyles';

/** Markup that is already escaped. Only the `html` tag creates it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type HtmlValue = Html | string | number | false | null | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (value instanceof Html) return value.markup;
  if (typeof value === 'object') return value.map(renderValue).join('');
  return escape(String(value));
}

/** A template tag that escapes text, joins arrays, and leaves out `null` and `false`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
}

/** A row of headline figures. */
export function renderFigures(figures: { label: string; value: string }[]): Html {
  const renderedFigures = figures.map(
    ({ label, value }) =>
      html`<div class="figure"><span class="label">${label}</span><strong>${value}</strong></div>`,
  );
  return html`<div class="figures">${renderedFigures}</div>`;
}

interface Report {
  /** The kind of report, printed above the title: "Service history". */
  kind: string;
  title: string;
  subtitle: string;
  body: Html;
  footer: string;
  /** Pages that follow the footer. */
  appendix?: Html;
}

/** Returns a complete document for `PdfPrinter`. */
export function renderReport({ kind, title, subtitle, body, footer, appendix }: Report): string {
  const styleElement = new Html(`<style>${REPORT_STYLES}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${kind}: ${title}</title>
        ${styleElement}
      </head>
      <body>
        <header>
          <p class="kicker">${kind}</p>
          <h1>${title}</h1>
          <p class="supporting">${subtitle}</p>
        </header>
        ${body}
        <footer>${footer}</footer>
        ${appendix ?? null}
      </body>
    </html>`.markup;
}
