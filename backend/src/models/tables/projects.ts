export type ProjectTables = object;
