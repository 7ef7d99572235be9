#import "checklist.typ": *
#show: apply-sheet

#render-header(data.totals)

#for (index, group) in data.groups.enumerate(start: 1) {
  render-checklist(
    group,
    if data.groups.len() > 1 { group.totals.props },
    strings.location,
    prop => stack-lines(
      if prop.location != "" { wrap-text(prop.location, max-word-length: 14) },
      render-flags(prop),
    ),
    if index == data.groups.len() { render-signatures(strings.pulled_by, strings.checked_by) },
  )
}
