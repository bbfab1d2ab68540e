export const CREATE_DEVICES_SQL = `SELECT 1;`;
