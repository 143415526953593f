import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { navySkin, type Skin } from '@/theme/skins';

export const SkinContext = createContext<Skin>(navySkin);

/** The skin of the screen in front, for what is drawn over it. */
export const useFrontSkin = create<{ skin: Skin }>(() => ({ skin: navySkin }));

export const useSkin = (): Skin => useContext(SkinContext);
