export type BillingServices = object;
