import { groupBy } from '../collections.js'

function around (members) {
  let [x, y] = [0, 0]
  for (const member of members) {
    x += member.x
    y += member.y
  }
  return { x: x / members.length, y: y / members.length, members }
}

// Gathers points with x and y into [{ x, y, members }], no two of which are closer than `spacing`.
export function clusterPoints (points, spacing) {
  const cells = groupBy(points, ({ x, y }) => Math.round(x / spacing) * 1e6 + Math.round(y / spacing))
  const clusters = []
  for (const cell of [...cells.values()].map(around).sort((one, other) => other.members.length - one.members.length)) {
    const neighbor = clusters.find(({ x, y }) => Math.hypot(x - cell.x, y - cell.y) < spacing)
    if (neighbor) neighbor.members = neighbor.members.concat(cell.members)
    else clusters.push(cell)
  }
  return clusters
}
