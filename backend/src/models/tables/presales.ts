export type PresalesTables = object;
