import type { components } from './generated/schema';

export type ApiSchemas = components['schemas'];

export type ErrorBody = ApiSchemas['Error'];
export type SignInResult = ApiSchemas['SignIn'];
export type TokenPair = ApiSchemas['TokenPair'];
export type User = ApiSchemas['User'];
