import { ApiError } from '../../errors';

export const unreadable = (message: string): ApiError =>
  new ApiError(400, 'unreadable_file', message);

export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message);

export const badOption = (message: string): ApiError =>
  new ApiError(400, 'invalid_request', message);
