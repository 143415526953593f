import { getRandomValues } from 'expo-crypto';

/** 96 random bits as hex. Unlike randomUUID, this also works on a page served over plain HTTP. */
export const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(12)), (byte) => byte.toString(16).padStart(2, '0')).join('');
