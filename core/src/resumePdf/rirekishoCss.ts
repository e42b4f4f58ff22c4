// iOS has Hiragino Mincho; on Android, `serif` resolves to Noto Serif CJK.
export const RIREKISHO_CSS = `
body { --row-height: 9.4mm; color: #000; font: 10pt/1.25 'Hiragino Mincho ProN', 'Noto Serif CJK JP', 'Noto Sans JP', serif; }
h1, h2, h3 { font-weight: normal; }

.personal { display: flex; margin-bottom: 4mm; }
.details { flex: 1; min-width: 0; }
header { display: flex; align-items: baseline; justify-content: space-between; height: 12mm; }
h1 { font-size: 21pt; font-weight: 600; letter-spacing: 0.15em; }
header p { font-size: 9.5pt; }
aside { display: flex; flex-direction: column; align-items: center; justify-content: space-between; width: 36mm; padding: 4mm 0 0 6mm; }
.photo { width: 30mm; height: 40mm; object-fit: cover; }
.photo.empty { padding-top: 15mm; border: 0.5pt dashed #555; color: #555; font-size: 7pt; line-height: 1.7; text-align: center; }
figcaption { font-size: 7pt; text-align: center; }

.fields { border: 1.2pt solid #000; }
.fields > * + * { border-top: 0.5pt solid #000; }
.pair, .field { display: flex; }
.field { flex: 1; align-items: center; min-height: 9.5mm; }
.label { flex: none; width: 19mm; padding-left: 2.5mm; font-size: 8.5pt; }
.value { flex: 1; min-width: 0; padding: 1mm 2mm 1mm 0; font-size: 10.5pt; }
.furigana { min-height: 7.5mm; }
.furigana .value { font-size: 9.5pt; }
.fields > .name { min-height: 18mm; border-top-style: dotted; }
.name .value { font-size: 20pt; }
.gender { flex: none; width: 42mm; border-left: 0.5pt solid #000; }
.gender .label { width: 16mm; }
.address { min-height: 18mm; }
.address .value { line-height: 1.5; }

.table + .table, .box { margin-top: 4mm; }
.row { display: flex; min-height: var(--row-height); border: solid #000; border-width: 0.5pt 1.2pt; break-inside: avoid; page-break-inside: avoid; }
.row + .row { margin-top: -0.75pt; }
.row:last-child { border-bottom-width: 1.2pt; }
.row > div { display: flex; align-items: center; justify-content: center; }
.row.header { min-height: 7.5mm; border-top-width: 1.2pt; font-size: 8.5pt; break-after: avoid; }
.year { flex: none; width: 21mm; border-right: 0.5pt dotted #000; }
.month { flex: none; width: 11mm; border-right: 0.5pt solid #000; }
.entry { flex: 1; min-width: 0; padding: 0 3mm; }
.row > .text { justify-content: flex-start; }
.row > .heading { justify-content: center; }
.row > .closing { justify-content: flex-end; padding-right: 8mm; }
.note { margin-top: 1.5mm; font-size: 7.5pt; }

.box { padding: 0 3mm 3mm; border: 1.2pt solid #000; -webkit-box-decoration-break: clone; box-decoration-break: clone; }
h2 { margin: 0 -3mm 2mm; padding: 1.8mm 3mm; border-bottom: 0.5pt solid #000; font-size: 8.5pt; break-after: avoid; }
h3 { margin: 2mm 0 0.5mm -0.5em; font-size: 10pt; break-after: avoid; }
.box p { line-height: 1.65; text-align: justify; }
.requests { min-height: 40mm; break-inside: avoid; page-break-inside: avoid; }`;
