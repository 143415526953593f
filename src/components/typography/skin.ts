import { createContext, useContext } from 'react';
import { navySkin, type Skin } from '@/theme/skins';

export const SkinContext = createContext<Skin>(navySkin);

export const useSkin = (): Skin => useContext(SkinContext);
