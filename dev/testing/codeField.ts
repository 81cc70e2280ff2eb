import { fillField } from './controls';
import type { TestApp } from './testApp';
import { TEST_EMAIL } from './testRuntime';

export function enterLastCode(app: TestApp): Promise<void> {
  return fillField('Code', app.services.server.getLastCode(TEST_EMAIL));
}
