export const PAGE_MARGIN_POINTS = 40;

/** The style sheet of every printed report. Paper is white, so it has no dark variant. */
export const REPORT_STYLES = `
@page {
  size: letter;
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-right {
    content: counter(page) ' of ' counter(pages);
    color: #4b5563;
    font: 8pt Roboto, sans-serif;
  }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0;
  color: #0a0a0a;
  font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
header { padding-bottom: 12pt; border-bottom: 2pt solid #345bff; }
h1, h2, h3, p { margin: 0; }
h1 { font-size: 22pt; font-weight: 900; line-height: 1.2; }
h2 { margin: 18pt 0 6pt; font-size: 13pt; font-weight: 800; break-after: avoid; }
h3 { font-size: 11pt; break-after: avoid; }
p + p { margin-top: 4pt; }
.kicker, .label, th {
  color: #4b5563;
  font-size: 8pt;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.kicker { margin-bottom: 2pt; color: #2a4be0; font-size: 9pt; }
.figures { display: flex; gap: 8pt; margin-top: 14pt; }
.figure { flex: 1; padding: 8pt 10pt; border-radius: 6pt; background: #f3f4f6; }
.figure strong { display: block; font-size: 14pt; font-weight: 800; }
table { width: 100%; border-collapse: collapse; }
tr, .unbroken { break-inside: avoid; }
th, td { padding: 4pt 10pt 4pt 0; text-align: left; vertical-align: top; }
th:last-child, td:last-child { padding-right: 0; }
th { border-bottom: 1pt solid #858c99; vertical-align: bottom; }
td { border-bottom: 0.5pt solid #e5e7eb; overflow-wrap: anywhere; }
tr.total td { border-top: 1pt solid #858c99; border-bottom: 0; font-weight: 700; }
table + table, p + table { margin-top: 12pt; }
table + p { margin-top: 6pt; }
table + h3, p + h3 { margin-top: 14pt; }
table.dense { table-layout: fixed; font-size: 8.5pt; }
.dense th { font-size: 7pt; }
.dense th, .dense td { padding: 2pt 6pt 2pt 0; }
.number { text-align: right; white-space: nowrap; }
.nowrap { white-space: nowrap; }
.narrow { width: 80pt; }
.split { display: flex; justify-content: space-between; gap: 12pt; }
.supporting { color: #4b5563; }
.notice { margin-top: 10pt; padding: 8pt 10pt; border-radius: 6pt; background: #fef3c7; color: #92400e; }
.new-page { break-before: page; }
.photo { display: block; max-width: 100%; max-height: 600pt; margin-top: 8pt; }
footer { margin-top: 18pt; color: #4b5563; font-size: 8.5pt; break-inside: avoid; }
`;
