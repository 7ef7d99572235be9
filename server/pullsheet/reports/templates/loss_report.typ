#import "sheet.typ": *
#show: apply-sheet

#let photo-size = 27mm
#let photo-gap = 1.5mm

#let render-money(value, size: 9pt) = align(right, {
  if value == none {
    text(fill: muted-color, "–")
  } else {
    text(size: size, weight: "semibold", number-width: "tabular", value)
  }
})

#let render-totals-row(name, totals, size: 9pt) = (
  name,
  ..(totals.missing, totals.damaged, totals.unvalued).map(count => align(right, str(count))),
  render-money(totals.value, size: size),
)

#let render-photos(prop) = {
  let file-names = data.photos.at(prop.id)
  if file-names == () { file-names = (none,) }
  stack(dir: ltr, spacing: photo-gap, ..file-names.map(name => render-photo(name, photo-size, fit: "contain")))
}

#let get-photo-column-width(group) = {
  let photo-count = calc.max(1, ..group.props.map(prop => data.photos.at(prop.id).len()))
  photo-count * (photo-size + photo-gap) - photo-gap
}

#let render-mark(status, mark) = grid(
  columns: (auto, 1fr),
  column-gutter: 2mm,
  inset: (y: 0.6mm),
  align: top,
  render-pill(status), render-details((mark,)),
)

#let render-description(prop) = stack-lines(
  render-number(prop) + h(2mm) + render-name(prop),
  render-details((..prop.assignments, prop.location)),
  if prop.status == "missing" { render-mark("missing", prop.missing_mark) },
  if prop.is_damaged { render-mark("damaged", prop.damage_mark) },
  // The smaller size keeps the longest note on one page, since rows do not break.
  if prop.note != "" { text(size: if prop.note.clusters().len() > 1000 { 6pt } else { 8pt }, wrap-text(prop.note)) },
)

#render-header(data.totals)

#block(below: 11mm, {
  table(
    columns: (1fr, auto, auto, auto, auto),
    inset: (left: 3.5mm, right: 3.5mm, y: 2.6mm),
    fill: (x, y) => if y == data.groups.len() + 1 { accent-color.lighten(80%) },
    table.header(
      render-caption(strings.warehouse),
      ..(strings.missing, strings.damaged, strings.unvalued, strings.replacement_value).map(
        caption => align(right, render-caption(caption)),
      ),
    ),
    table.hline(stroke: 0.8pt + text-color),
    ..data.groups.map(group => render-totals-row(wrap-text(group.name, max-word-length: 14), group.totals)).flatten(),
    ..render-totals-row(strings.total, data.totals, size: 12pt).map(cell => table.cell(
      stroke: none,
      text(weight: "bold", cell),
    )),
  )
  if data.totals.unvalued > 0 { block(above: 3mm, render-details((strings.unvalued_note,))) }
})

#for (index, group) in data.groups.enumerate(start: 1) {
  render-group-table(
    group,
    render-money(group.totals.value, size: 11pt),
    (get-photo-column-width(group), 1fr, auto),
    (
      render-caption(strings.photo_count),
      render-caption(strings.prop),
      align(right, render-caption(strings.value)),
    ),
    group.props.map(prop => (render-photos(prop), render-description(prop), render-money(prop.value))),
    if index == data.groups.len() { render-signatures(strings.prepared_by, strings.approved_by) },
  )
}
