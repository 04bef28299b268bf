export const training = `
`;
