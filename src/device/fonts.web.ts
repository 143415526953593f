/** On the web, Metro gives a font file as its address. expo-font would poll for it, which delays the first screen. */
export const loadFaces = (fontFiles: Record<string, number>): Promise<unknown> =>
  Promise.allSettled(
    Object.entries(fontFiles).map(async ([family, address]) => {
      const file = await fetch(String(address));
      document.fonts.add(await new FontFace(family, await file.arrayBuffer()).load());
    }),
  );
