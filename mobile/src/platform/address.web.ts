export const defaultServerUrl: string | null = location.origin;

export const isInsecureAddress: boolean = !isSecureContext;
