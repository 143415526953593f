import { markup } from './markup';

/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 34 } as const;

// iOS prints no backgrounds, so rules and weight do all the work. Tables, unlike flex boxes, keep
// together across a page break in every web view.
export const CARD_STYLE = markup`
@page { size: A4; margin: ${PAPER.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 9pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000;
  padding: 0 1pt; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
table { width: 100%; border-collapse: collapse; }
td { vertical-align: top; }
p, ul { margin-bottom: 2.5pt; }
ul { padding-left: 12pt; }
h1 { font-size: 22pt; line-height: 1.15; margin: 2pt 0 3pt; }
h2 { font-size: 12.5pt; }
h3 { font-size: 9pt; }
header { margin-bottom: 8pt; }
.team { font-size: 12pt; font-weight: bold; }
.facts { font-size: 11pt; }
.coach { width: 28%; text-align: right; }
.coach img { width: 48pt; height: 48pt; border-radius: 50%; object-fit: cover; }
.summary { border: 1pt solid #000; border-radius: 4pt; padding: 6pt 8pt 3pt; margin-top: 5pt; }
.kit { display: inline-block; margin-left: 9pt; white-space: nowrap; }
.kit::before { content: ""; display: inline-block; width: 7pt; height: 7pt; border: 0.75pt solid #000; margin-right: 3pt; }
.key, .size { font-size: 8.5pt; }
section { break-inside: avoid; page-break-inside: avoid; border-top: 1.5pt solid #000; padding: 4pt 0 6pt; }
.title { margin-bottom: 4pt; }
.title td { vertical-align: baseline; }
.times { width: 38%; text-align: right; font-weight: bold; }
.board { width: 40%; padding-right: 10pt; }
.board img { display: block; width: 100%; border: 0.5pt solid #000; margin-bottom: 3pt; }
.boxed p { border: 1pt solid #000; padding: 3pt 5pt; }
`;
