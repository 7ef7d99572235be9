// The table of the pull list and the return sheet.

#import "sheet.typ": *

#let render-check-box(is-checked) = box(
  width: 5mm,
  height: 5mm,
  radius: 1mm,
  stroke: 0.9pt + text-color,
  if is-checked {
    place(curve(
      stroke: (thickness: 1.3pt, paint: text-color, cap: "round", join: "round"),
      curve.move((1.2mm, 2.6mm)),
      curve.line((2.2mm, 3.6mm)),
      curve.line((3.9mm, 1.5mm)),
    ))
  },
)

#let render-flags(prop) = {
  let flags = ()
  if prop.status != "pulled" { flags.push(prop.status) }
  if prop.is_damaged { flags.push("damaged") }
  flags.map(render-pill).join(h(1.5mm))
}

#let render-checklist(group, summary, last-caption, render-last-cell, signatures, is-checked: prop => false) = {
  render-group-table(
    group,
    text(fill: muted-color, summary),
    (5mm, 20.5mm, auto, 1fr, 52mm),
    ([], [], ..(strings.number, strings.prop, last-caption).map(render-caption)),
    group
      .props
      .map(prop => (
        render-check-box(is-checked(prop)),
        render-thumbnail(prop, 17mm),
        render-number(prop),
        stack-lines(render-name(prop), render-details((..prop.assignments, prop.due))),
        render-last-cell(prop),
      )),
    signatures,
  )
}
