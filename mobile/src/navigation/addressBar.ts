/** A phone has no address bar. */
export const updateAddressAfterPaint = undefined;
