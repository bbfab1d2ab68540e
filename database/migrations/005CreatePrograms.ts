export const CREATE_PROGRAMS_SQL = `SELECT 1;`;
