export const refuse = (error, details) => ({ ok: false, error, ...details });
