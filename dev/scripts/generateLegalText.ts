import { writeFileSync } from 'node:fs';

import { LEGAL_TEXT_PATH, serializeLegalText } from '../tools/legalText';

writeFileSync(LEGAL_TEXT_PATH, serializeLegalText());
