// Every value arrives as a JSON string, which Typst prints as it is and never parses as markup.
#let data = json(bytes(sys.inputs.data))
#let texts = data.texts

#let accent = rgb(data.accent)
#let muted = rgb("#5b6370")
#let hairline = 0.5pt + rgb("#d9dde3")

#let caption(body) = text(size: 8.5pt, fill: muted, body)
#let strong-text(body) = text(weight: 600, body)
#let join-lines(lines) = lines.map(text).join(linebreak())

#set document(title: data.title, author: data.seller.name)
// Inter's contextual alternates would turn a user's "->" into an arrow.
#set text(
  font: ("Inter", "Noto Sans CJK JP"),
  size: 9.5pt,
  fill: rgb("#111827"),
  lang: data.language,
  features: (calt: 0),
  overhang: false,
)
#set table(stroke: none, inset: (x: 0pt, y: 4pt))
// A line can break between boxes, so a long word stays inside its column.
#show regex("\S{30,}"): word => word.text.clusters().map(box).join()
#set page(
  paper: "a4",
  margin: (x: 18mm, top: 18mm, bottom: 28mm),
  footer: context grid(
    columns: (1fr, auto),
    stroke: (top: hairline),
    inset: (top: 8pt),
    caption(data.footer),
    pad(left: 16pt, caption(counter(page).display("1 / 1", both: true))),
  ),
)

#grid(
  columns: (1fr, auto),
  align: (left, right),
  stroke: (bottom: 1pt + accent),
  inset: (bottom: 14pt),
  pad(right: 16pt, stack(
    spacing: 10pt,
    ..if data.logo != none {
      (image(bytes(data.logo), height: 12mm, fit: "contain", alt: data.seller.name),)
    },
    text(size: 15pt, weight: 600, fill: accent, data.seller.name),
    caption(join-lines(data.seller.lines)),
  )),
  block(width: 82mm, stack(
    spacing: 10pt,
    text(size: 15pt, weight: 700, fill: accent, data.title),
    strong-text(texts.notAnInvoice),
    caption(join-lines(data.facts)),
  )),
)

#v(6pt)
#grid(
  columns: (1fr, 1fr),
  column-gutter: 16pt,
  ..((texts.billedTo, data.payer), (texts.stay, data.stay)).map(((label, party)) => stack(
    spacing: 8pt,
    caption(label),
    text(size: 11pt, weight: 600, party.name),
    join-lines(party.lines),
  )),
)

#v(10pt)
#table(
  columns: (1fr,) + (auto,) * data.columns.len(),
  align: (column, _) => if column == 0 { left } else { right },
  inset: (column, _) => (left: if column == 0 { 0pt } else { 22pt }, right: 0pt, y: 7pt),
  stroke: (bottom: hairline),
  table.header(caption(texts.item), ..data.columns.map(caption)),
  ..for line in data.lines {
    (
      [#strong-text(line.title) #if line.detail != "" [\ #caption(line.detail)]],
      ..line.cells,
      strong-text(line.amount),
    )
  },
)

#grid(
  columns: (auto, 1fr),
  align: (left, right),
  if data.vat_rows.len() > 0 {
    set text(size: 8.5pt)
    pad(right: 24pt, table(
      columns: 4,
      align: (left, right, right, right),
      stroke: (bottom: hairline),
      inset: (column, _) => (left: if column == 0 { 0pt } else { 14pt }, right: 0pt, y: 5pt),
      ..(texts.vatRate, texts.net, texts.vat, texts.gross).map(caption),
      ..data.vat_rows.flatten(),
    ))
  } else {
    box(width: 75mm)
  },
  table(
    columns: (1fr, auto),
    align: (left + horizon, right + horizon),
    inset: (column, _) => (left: column * 8pt, right: 0pt, y: 5pt),
    strong-text(texts.total), strong-text(data.total),
    ..data.credits.flatten(),
    table.hline(stroke: 1pt + accent),
    ..data.balance.map(value => pad(top: 6pt, text(size: 13pt, weight: 700, fill: accent, value))),
  ),
)

#if data.transfer != none {
  v(10pt)
  block(breakable: false, width: 100%, fill: rgb("#f6f2e9"), radius: 8pt, inset: 14pt, grid(
    columns: (auto, 1fr),
    align: horizon,
    if data.transfer.code != none {
      pad(right: 16pt, image(bytes(data.transfer.code), width: 36mm, alt: texts.payByTransfer))
    },
    table(
      columns: (auto, 1fr),
      column-gutter: 14pt,
      table.cell(colspan: 2, text(size: 11pt, weight: 600, texts.payByTransfer)),
      ..for (label, value) in data.transfer.rows { (text(fill: muted, label), value) },
    ),
  ))
}
