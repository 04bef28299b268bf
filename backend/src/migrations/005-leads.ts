export const leads = `
`;
