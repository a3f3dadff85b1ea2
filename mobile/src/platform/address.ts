/** A phone has no server until the user names one. */
export const defaultServerUrl: string | null = null;

/** Whether a browser withholds the camera and offline opening because the page is not https. */
export const isInsecureAddress: boolean = false;
