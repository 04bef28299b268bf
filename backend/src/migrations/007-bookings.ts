export const bookings = `
`;
