export const CREATE_HEALTH_SQL = `SELECT 1;`;
