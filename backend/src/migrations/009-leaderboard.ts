export const leaderboard = `
`;
