export type PostServices = object;
