export const resourceForm = {};
