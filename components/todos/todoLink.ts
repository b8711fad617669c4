/** A to-do's form. The id "new" opens an empty one, on `list` if that is given. */
export const todoLink = (id: string, list?: string) =>
  ({ pathname: '/todo/[id]', params: list ? { id, list } : { id } }) as const;
