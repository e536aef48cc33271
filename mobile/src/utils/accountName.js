export const accountName = (user) => user.agencyName ?? user.organizationName ?? user.displayName;
