export const getItemId = (item: { id: string }): string => item.id;
