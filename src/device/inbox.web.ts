import type * as OnPhones from './inbox';

// No other app hands a file to a web page, and a picked file arrives as a blob address.

export const watchFileLinks: typeof OnPhones.watchFileLinks = () => () => undefined;

export const isReadable: typeof OnPhones.isReadable = async () => false;

export const takeFile: typeof OnPhones.takeFile = async (uri, maxBytes) => {
  const blob = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return blob.size > maxBytes ? undefined : new Uint8Array(await blob.arrayBuffer());
};
