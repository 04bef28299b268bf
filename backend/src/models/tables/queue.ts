export type QueueTables = object;
