export const CREATE_SESSIONS_SQL = `SELECT 1;`;
