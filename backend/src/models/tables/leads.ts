export type LeadTables = object;
