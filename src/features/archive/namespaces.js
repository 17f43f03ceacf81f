/** Each of these namespaces has the same keys under "archive", worded for its own record. */
export const NAMESPACES_BY_TABLE = { zone: 'zones', pump: 'pumps' };
