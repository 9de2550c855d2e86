export function* splitIntoBatches<Item>(items: Item[], batchSize: number) {
  for (let index = 0; index < items.length; index += batchSize) {
    yield items.slice(index, index + batchSize);
  }
}
