import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1251';
import '@kayahr/text-encoding/encodings/windows-1252';

/** Expo's TextDecoder knows only UTF-8, and Node 20's misreads the windows-1252 "€". jschardet uses the global. */
export function installTextDecoder(): void {
  Object.defineProperty(globalThis, 'TextDecoder', {
    value: TextDecoder,
    configurable: true,
    writable: true,
  });
}
