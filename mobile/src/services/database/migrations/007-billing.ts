export const billingTables = '';
