/** Returns the text of each cell in the body rows of a generated document. */
export function listTableRows(html) {
  const rows = [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<td.*?<\/td\s*>/gs)].map(([cell]) =>
      cell.replace(/<.*?>/gs, ' ').replace(/\s+/g, ' ').trim(),
    ),
  )
  return rows.filter((cells) => cells.length > 0)
}
