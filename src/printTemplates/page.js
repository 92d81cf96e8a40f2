import { html } from './html';
import { lightColors as colors } from '../theme/colors';

export function renderPage(title, content) {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            margin: 17mm;
          }
          body {
            margin: 0;
            font:
              12pt/1.45 -apple-system,
              Roboto,
              sans-serif;
            color: ${colors.text};
            overflow-wrap: anywhere;
          }
          header {
            padding-bottom: 8pt;
            border-bottom: 3pt solid ${colors.success};
            font-weight: bold;
            color: ${colors.primary};
          }
          section + section {
            page-break-before: always;
          }
          h1 {
            font-size: 22pt;
            line-height: 1.2;
          }
          li {
            margin-bottom: 6pt;
          }
          small {
            color: ${colors.textSecondary};
          }
          table {
            width: 100%;
            border-collapse: collapse;
            table-layout: fixed;
          }
          tr {
            page-break-inside: avoid;
          }
          th,
          td {
            padding: 6pt;
            border-bottom: 1pt solid ${colors.divider};
            text-align: left;
            vertical-align: top;
          }
          .figures {
            display: flex;
            gap: 12pt;
            margin: 18pt 0;
          }
          .figures div {
            flex: 1;
            padding: 12pt;
            border: 1.5pt solid ${colors.primary};
            border-radius: 10pt;
            text-align: center;
          }
          .figures strong {
            display: block;
            font:
              bold 22pt Menlo,
              monospace;
            letter-spacing: 2pt;
          }
        </style>
      </head>
      <body>
        ${content}
      </body>
    </html>`.source;
}

/** Renders each `[label, value]` of `entries` as a large boxed figure. */
export function renderFigures(entries) {
  const figures = entries.map(
    ([label, value]) => html`<div><small>${label}</small><strong>${value}</strong></div>`,
  );
  return html`<div class="figures">${figures}</div>`;
}
