export const presales = `
`;
