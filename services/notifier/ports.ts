export type NotifierServices = object;
