#import "checklist.typ": *
#show: apply-sheet

// Each warehouse signs and keeps its own pages.
#for group in data.groups {
  pagebreak(weak: true)
  render-header(group.totals)
  render-checklist(
    group,
    ("returned", "missing", "damaged")
      .filter(status => group.totals.at(status) > 0)
      .map(status => strings.at(status) + " " + text(weight: "semibold", fill: text-color, str(group.totals.at(status))))
      .join(separator),
    strings.condition,
    prop => stack-lines(render-flags(prop), render-details((prop.returned,))),
    render-signatures(strings.returned_by, strings.received_by),
    is-checked: prop => prop.status == "returned",
  )
}
