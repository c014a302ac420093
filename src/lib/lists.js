/** Groups items into a Map, keeping their order. */
export function groupInto(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Orders ISO dates and timestamps. */
export const ascending = (a, b) => Number(a > b) - Number(a < b);

export function moveItem(items, from, to) {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
