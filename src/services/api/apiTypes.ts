export interface User {
  id: string;
  email: string;
  displayName: string;
  phoneNumber: string;
  homeRegion: string;
  hasPassword: boolean;
  createdAt: string;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface SignInResult extends TokenPair {
  user: User;
}

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string[]>;
}
