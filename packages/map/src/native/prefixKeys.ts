interface PrefixNode {
  key: string;
  children: WeakMap<object, PrefixNode>;
}

const rootNode: PrefixNode = { key: "", children: new WeakMap() };
let nodeCount = 0;

/** One React key for each item, which changes whenever that item or an earlier one is replaced. */
export function getPrefixKeys(items: readonly object[]): string[] {
  let node = rootNode;
  return items.map((item) => {
    const child = node.children.get(item) ?? { key: String(++nodeCount), children: new WeakMap() };
    node.children.set(item, child);
    node = child;
    return child.key;
  });
}
