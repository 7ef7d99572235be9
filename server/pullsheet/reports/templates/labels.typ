#import "theme.typ": *
#show: apply-theme

// Sheet geometry of Avery L7160 and 5160, then the sizes of the content.
#let stock = (
  l7160: (
    paper: "a4",
    row-count: 7,
    width: 63.5mm,
    height: 38.1mm,
    gap: 2.54mm,
    padding: 3mm,
    code-size: 23mm,
    photo-size: 13mm,
    name-size: 8pt,
    name-line-count: 3,
  ),
  "5160": (
    paper: "us-letter",
    row-count: 10,
    width: 2.625in,
    height: 1in,
    gap: 0.125in,
    padding: 2.4mm,
    code-size: 19.5mm,
    photo-size: 9mm,
    name-size: 7pt,
    name-line-count: 2,
  ),
).at(data.options.label_stock)
#let column-count = 3
#let quiet-zone = 3mm
#let text-width = stock.width - 2 * stock.padding - stock.code-size - quiet-zone

#set page(paper: stock.paper, margin: 0mm)
#set par(leading: 0.4em)

#let render-label(prop, warehouse-name) = pad(x: stock.padding, grid(
  columns: (stock.code-size, text-width),
  column-gutter: quiet-zone,
  align: left + horizon,
  image(prop.id + ".svg", width: stock.code-size),
  stack(
    spacing: 1.4mm,
    grid(
      columns: 2,
      column-gutter: 2mm,
      render-thumbnail(prop, stock.photo-size),
      text(size: if prop.number < 1000 { 15pt } else { 10pt }, weight: "bold", "#" + str(prop.number)),
    ),
    ..if prop.name != "" {
      (text(size: stock.name-size, weight: "semibold", clamp-text(prop.name, stock.name-line-count, text-width)),)
    },
    text(size: stock.name-size - 1pt, clamp-text(warehouse-name, 1, text-width)),
  ),
))

#let skipped-cells = ([],) * (data.options.start_position - 1)
#let labels = data.groups.map(group => group.props.map(prop => render-label(prop, group.name))).flatten()

// Both stocks centre their labels on the sheet.
#for cells in (skipped-cells + labels).chunks(column-count * stock.row-count) {
  page(align(center + horizon, grid(
    columns: (stock.width,) * column-count,
    rows: (stock.height,) * stock.row-count,
    column-gutter: stock.gap,
    ..cells,
  )))
}
