import { expect, it } from 'vitest';

import { ApiError } from '@/services/api/apiError';

import { describeApiError } from './apiErrorPhrases';
import { createI18n } from './i18n';

const { t } = createI18n('en');

it.each([
  ['a timeout', new ApiError('timeout', null), 'The server took too long'],
  ['a rate limit', new ApiError('too_many_code_requests', 429), 'too many codes'],
  ['a mail outage', new ApiError('mail_unavailable', 503), 'Codes cannot be sent'],
  ['the error page of a proxy', new ApiError('unknown', 502), 'The server has a problem'],
  ['a code without a message', new ApiError('method_not_allowed', 405), 'That did not work'],
  ['an error from outside the API', new TypeError('undefined'), 'That did not work'],
])('describes %s', (_description, error, expectedText) => {
  expect(describeApiError(t, error)).toContain(expectedText);
});
