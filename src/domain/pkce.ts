import { sha256 } from '@noble/hashes/sha2.js';

// Hermes has it, but React Native's type declarations do not.
declare const btoa: (binary: string) => string;

export const VERIFIER_BYTE_COUNT = 32;

const encodeBase64Url = (bytes: Uint8Array): string =>
  btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

/** Builds an RFC 7636 verifier and its S256 challenge from `VERIFIER_BYTE_COUNT` random bytes. */
export const createPkcePair = (randomBytes: Uint8Array) => {
  const codeVerifier = encodeBase64Url(randomBytes);
  const digest = sha256(Uint8Array.from(codeVerifier, character => character.charCodeAt(0)));
  return { codeVerifier, codeChallenge: encodeBase64Url(digest) };
};
