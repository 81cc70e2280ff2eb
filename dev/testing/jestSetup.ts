import { TextDecoder } from 'node:util';

// Expo installs a TextDecoder that reads only UTF-8. On a phone, @exodus/bytes recognizes it as a
// polyfill; under Jest it finds Node's Buffer and assumes that the decoder is Node's too.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });
