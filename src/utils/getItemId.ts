export const getItemId = <Item extends { id: string }>(item: Item): string => item.id;
