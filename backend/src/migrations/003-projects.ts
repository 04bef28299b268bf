export const projects = `
`;
