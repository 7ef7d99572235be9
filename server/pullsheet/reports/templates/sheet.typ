// The page frame and the parts that the lists and the report share.

#import "theme.typ": *

#let separator = text(fill: muted-color, "  ·  ")

#let render-footer() = {
  set text(size: 7.5pt, fill: muted-color)
  grid(
    columns: (1fr, auto),
    column-gutter: 8mm,
    [#text(weight: "bold", fill: text-color)[Pullsheet]#separator#data.title#separator#wrap-text(data.production)],
    context [#strings.page #counter(page).display() #strings.page_of #counter(page).final().first()],
  )
}

#let apply-sheet(body) = {
  show: apply-theme
  set page(
    paper: (a4: "a4", letter: "us-letter").at(data.options.paper_size),
    margin: (x: 16mm, top: 15mm, bottom: 21mm),
    footer: render-footer(),
  )
  set table(
    stroke: (x: none, top: none, bottom: divider-stroke),
    align: horizon,
    inset: (x, y) => (left: if x == 0 { 0mm } else { 3.5mm }, right: 0mm, y: 1.8mm),
  )
  body
}

#let render-header(totals) = block(below: 8mm, inset: (bottom: 5mm), stroke: (bottom: 3pt + accent-color), grid(
  columns: (1fr, auto),
  column-gutter: 8mm,
  align: bottom,
  stack(
    spacing: 3.5mm,
    text(size: 24pt, weight: "bold", tracking: -0.02em, data.title),
    text(size: 12pt, {
      text(weight: "semibold", wrap-text(data.production))
      if data.scope != none { separator + wrap-text(data.scope) }
    }),
  ),
  align(right, stack(
    spacing: 2mm,
    text(size: 12pt, weight: "semibold", totals.props),
    text(size: 8pt, fill: muted-color, data.created),
    text(size: 8pt, fill: muted-color, data.time_zone),
  )),
))

#let render-caption(value) = text(size: 7pt, weight: "semibold", fill: muted-color, tracking: 0.04em, upper(value))

#let render-pill(status) = {
  let color = status-colors.at(status)
  box(
    fill: color.lighten(90%),
    radius: 3mm,
    inset: (x: 1.8mm),
    outset: (y: 1mm),
    text(size: 7.5pt, weight: "semibold", fill: color, strings.at(status)),
  )
}

#let render-number(prop) = text(size: 11pt, weight: "bold", number-width: "tabular", "#" + str(prop.number))

#let render-name(prop) = {
  if prop.name == "" {
    text(size: 10pt, fill: muted-color, strings.unnamed)
  } else {
    text(size: 10pt, weight: "semibold", wrap-text(prop.name))
  }
}

#let render-details(values) = {
  let non-empty-values = values.filter(value => value not in (none, ""))
  if non-empty-values != () { text(size: 8pt, fill: muted-color, non-empty-values.map(wrap-text).join(separator)) }
}

#let stack-lines(..lines) = stack(spacing: 2.4mm, ..lines.pos().filter(line => line != none))

// The header repeats on every page, so that each page names its warehouse.
#let render-group-table(group, summary, columns, captions, rows, signatures) = {
  let title = grid(
    columns: (1fr, auto),
    column-gutter: 6mm,
    align: top,
    stack-lines(text(size: 13pt, weight: "bold", wrap-text(group.name)), render-details(group.details)),
    pad(top: 1mm, summary),
  )
  let render-full-width-cell = table.cell.with(colspan: columns.len(), stroke: (bottom: none))
  // An unbreakable cell in an extra, empty column keeps the rows that it spans on one page.
  // The signatures therefore always share their page with the last prop.
  let render-unbreakable-cell(row-count) = table.cell(rowspan: row-count, breakable: false, inset: 0mm, none)

  block(below: 9mm, table(
    columns: (..columns, 0mm),
    table.header(
      render-full-width-cell(inset: (top: 0mm, bottom: 3mm), title),
      render-unbreakable-cell(2),
      ..captions.map(caption => table.cell(stroke: (bottom: 0.8pt + text-color), caption)),
    ),
    ..rows.intersperse(render-unbreakable-cell(1)).flatten(),
    ..if signatures == none {
      (render-unbreakable-cell(1),)
    } else {
      (render-unbreakable-cell(2), render-full-width-cell(inset: (top: 8mm), signatures))
    },
  ))
}

#let render-signatures(..roles) = {
  let render-field(label) = block(
    width: 100%,
    stroke: (top: 0.5pt + text-color),
    inset: (top: 1.5mm),
    text(size: 7pt, fill: muted-color, label),
  )
  block(breakable: false, grid(
    columns: (1fr, 1fr),
    column-gutter: 6mm,
    ..roles.pos().map(role => block(stroke: divider-stroke, radius: 2mm, inset: 4mm, grid(
      columns: (2fr, 1fr),
      column-gutter: 4mm,
      row-gutter: 8.5mm,
      grid.cell(colspan: 2, text(weight: "semibold", role)),
      grid.cell(colspan: 2, render-field(strings.name)),
      render-field(strings.signature),
      render-field(strings.date),
    ))),
  ))
}
