export const queue = `
`;
